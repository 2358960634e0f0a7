import { createContext } from "react";

/** `{ textScale, onLinkLongPress }`, for a whole article. */
export const ArticleTextContext = createContext({ textScale: 1 });

/** `{ variant, highlights }`, for one block. A highlight is `{ start, end, isCurrent }`. */
export const BlockContext = createContext(null);
