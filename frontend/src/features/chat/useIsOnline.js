import { useEffect, useState } from "react";
import { useAppStateListener } from "../../components/useAppStateListener.js";
import { useServices } from "../../services/ServicesContext.js";

export function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network.checkIsOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);
  // Android can miss a change while the app is in the background (expo/expo#47846).
  useAppStateListener(() => network.checkIsOnline().then(setIsOnline));

  return isOnline;
}
