import { Image } from "expo-image";
import { imageLoaders } from "../../assets/content/index.js";

/** A picture of the pack. Without a `label` it is decorative. `color` shows while it decodes. */
export default function Picture({ fileName, color, label = "", style, ...imageProps }) {
  return (
    <Image
      source={imageLoaders[fileName]()}
      recyclingKey={fileName}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={[{ backgroundColor: color }, style]}
      {...imageProps}
    />
  );
}
