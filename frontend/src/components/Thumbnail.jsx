import { radii, sizes } from "../theme/layout.js";
import Picture from "./Picture.jsx";

/** The square or round cover of an article or category. */
export default function Thumbnail({ item, size = sizes.thumbnail, isRound = false }) {
  return (
    <Picture
      fileName={item.coverFileName}
      color={item.coverColor}
      style={{ width: size, height: size, borderRadius: isRound ? size / 2 : radii.thumbnail }}
    />
  );
}
