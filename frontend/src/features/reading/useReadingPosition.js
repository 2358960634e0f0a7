import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import { useAppStateListener } from "../../components/useAppStateListener.js";
import { articleOpened, positionSaved, selectScrollFraction } from "./readingSlice.js";

const SAVE_INTERVAL_MS = 2000;
const FINISHED_FRACTION = 0.995;

/**
 * Records that an article is open, and saves the last fraction given to `reportFraction` every 2 s,
 * on leaving and on backgrounding. Until one is reported, the stored position stays as it is.
 */
export function useReadingPosition(articleId) {
  const dispatch = useDispatch();
  const store = useStore();
  const [storedFraction] = useState(() => selectScrollFraction(store.getState(), articleId));
  const unsavedFractionRef = useRef(null);

  const savePosition = useCallback(() => {
    if (unsavedFractionRef.current === null) return;
    dispatch(positionSaved({ articleId, scrollFraction: unsavedFractionRef.current }));
    unsavedFractionRef.current = null;
  }, [articleId, dispatch]);

  useFocusEffect(
    useCallback(() => {
      dispatch(articleOpened({ articleId, lastOpenedAt: new Date().toISOString() }));
      const timer = setInterval(savePosition, SAVE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        savePosition();
      };
    }, [articleId, dispatch, savePosition]),
  );
  useAppStateListener(savePosition);

  return {
    // A finished article opens at its start.
    initialFraction: storedFraction < FINISHED_FRACTION ? storedFraction : 0,
    reportFraction(fraction) {
      unsavedFractionRef.current = fraction;
    },
  };
}
