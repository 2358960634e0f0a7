import { useDispatch, useSelector } from "react-redux";
import { selectSettings, settingsChanged } from "./settingsSlice.js";

/** Returns `[value, setValue]` for one setting. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  return [value, (newValue) => dispatch(settingsChanged({ [name]: newValue }))];
}
