import OptionalArticle from "../src/components/OptionalArticle.jsx";
import MapScreen from "../src/features/map/MapScreen.jsx";

export default function MapRoute() {
  return <OptionalArticle screen={MapScreen} />;
}
