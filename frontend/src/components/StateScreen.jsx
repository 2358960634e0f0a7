import Screen from "./Screen.jsx";
import ScreenScrollView from "./ScreenScrollView.jsx";
import StackHeader from "./StackHeader.jsx";
import StateCard from "./StateCard.jsx";

/** A stack screen that holds one StateCard. */
export default function StateScreen({ headerTitle, headerSubtitle, ...stateCardProps }) {
  return (
    <Screen>
      <StackHeader title={headerTitle} subtitle={headerSubtitle} />
      <ScreenScrollView>
        <StateCard {...stateCardProps} />
      </ScreenScrollView>
    </Screen>
  );
}
