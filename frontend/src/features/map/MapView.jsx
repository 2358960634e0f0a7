import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { playSelectionHaptic } from "../../components/haptics.js";
import Screen, { useTopInset } from "../../components/Screen.jsx";
import { useFloatingBarOffset } from "../../components/useBottomInset.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { getBaseMap, listPlaces } from "../../data/places.js";
import { sizes } from "../../theme/layout.js";
import { fitCamera, getVisibleCenter, MIN_RESOLUTION, zoomCamera } from "./camera.js";
import MapCanvas from "./MapCanvas.jsx";
import MapControls from "./MapControls.jsx";
import PlaceList from "./PlaceList.jsx";
import PlacePanel from "./PlacePanel.jsx";
import { fitPlaces, getPanelHeight, getSelectionCamera, selectPlaces } from "./selection.js";
import { useMapCamera } from "./useMapCamera.js";

// The opening view in map units: Egypt from Alexandria to Abu Simbel.
const EGYPT_CORNERS = [
  { x: 1470, y: 1700 },
  { x: 2070, y: 3570 },
];

/** The map, or its list. It opens on the places of `article` if there is one. */
export default function MapView({ article, articlePlaceIds }) {
  const baseMap = usePackQuery(getBaseMap);
  const rankedPlaces = usePackQuery(listPlaces);
  const { width, height } = useWindowDimensions();
  const topInset = useTopInset() + sizes.touchTarget;
  const homeBarInset = useFloatingBarOffset();
  const { extent } = baseMap;

  // The article's places come first, so that they name their clusters.
  const places = useMemo(
    () => [
      ...articlePlaceIds.map((placeId) => rankedPlaces.find(({ id }) => id === placeId)),
      ...rankedPlaces.filter(({ id }) => !articlePlaceIds.includes(id)),
    ],
    [rankedPlaces, articlePlaceIds],
  );
  const [selection, setSelection] = useState(
    article && selectPlaces(article.title, places.slice(0, articlePlaceIds.length), true),
  );
  const [isListShown, setIsListShown] = useState(false);

  const getBottomInset = (value) => homeBarInset + getPanelHeight(value, height);
  const bottomInset = getBottomInset(selection);
  const viewport = useMemo(
    () => ({ width, height, topInset, bottomInset }),
    [width, height, topInset, bottomInset],
  );
  const initialCamera = selection
    ? fitPlaces(selection.places, viewport, extent)
    : fitCamera(EGYPT_CORNERS, MIN_RESOLUTION, viewport, extent);
  const mapCamera = useMapCamera(initialCamera, viewport, extent);
  const { camera, liveCamera, moveCamera } = mapCamera;

  function changeSelection(nextSelection) {
    const nextViewport = { ...viewport, bottomInset: getBottomInset(nextSelection) };
    const options = { places, resolution: camera.resolution, viewport: nextViewport, extent };
    playSelectionHaptic();
    setSelection(nextSelection);
    setIsListShown(false);
    moveCamera(nextSelection ? getSelectionCamera(nextSelection, options) : camera, nextViewport);
  }

  function zoomBy(scale) {
    moveCamera(zoomCamera(liveCamera.get(), scale, getVisibleCenter(viewport), viewport, extent));
  }

  if (isListShown) {
    return (
      <PlaceList
        places={places}
        article={article}
        articlePlaceIds={articlePlaceIds}
        onSelect={(place) => changeSelection(selectPlaces(place.name, [place]))}
        onShowMap={() => setIsListShown(false)}
      />
    );
  }

  return (
    <Screen isFullBleed>
      <MapCanvas
        baseMap={baseMap}
        places={places}
        highlightedIds={selection?.activePlace ? [selection.activePlace.id] : articlePlaceIds}
        mapCamera={mapCamera}
        viewport={viewport}
        onPressPin={(pin) => changeSelection(selectPlaces(pin.place.name, pin.places))}
      />
      <MapControls
        camera={camera}
        viewport={viewport}
        extent={extent}
        onZoom={zoomBy}
        onShowList={() => setIsListShown(true)}
      />
      {selection && (
        <PlacePanel
          key={`${selection.title} ${selection.places.length}`}
          selection={selection}
          viewport={viewport}
          onChange={changeSelection}
          onClose={() => changeSelection(null)}
        />
      )}
    </Screen>
  );
}
