import OptionalArticle from "../src/components/OptionalArticle.jsx";
import TimelineScreen from "../src/features/timeline/TimelineScreen.jsx";

export default function TimelineRoute() {
  return <OptionalArticle screen={TimelineScreen} />;
}
