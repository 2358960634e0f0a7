import { useFocusEffect } from "expo-router";
import * as Speech from "expo-speech";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ToastProvider.jsx";

/** Speaks one block after another with the device's voice, until stopped or the reader leaves. */
export function useReadAloud(blocks, onBlockStart) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [spokenIndex, setSpokenIndex] = useState(-1);

  const stop = useCallback(() => setSpokenIndex(-1), []);
  const speakFrom = (startIndex) =>
    setSpokenIndex(blocks.findIndex(({ text }, index) => index >= startIndex && text));

  const speakBlock = useEffectEvent((blockIndex) => {
    onBlockStart(blockIndex);
    Speech.speak(blocks[blockIndex].text.slice(0, Speech.maxSpeechInputLength), {
      language: "en-GB",
      // The app's own audio session is muted by an iPhone's silent switch.
      useApplicationAudioSession: false,
      onDone: () => speakFrom(blockIndex + 1),
      onError() {
        stop();
        showToast({ message: t("reader.speechFailed") });
      },
    });
  });

  const isSpeaking = spokenIndex >= 0;
  useEffect(() => {
    if (spokenIndex >= 0) speakBlock(spokenIndex);
  }, [spokenIndex]);
  useEffect(() => (isSpeaking ? () => void Speech.stop() : undefined), [isSpeaking]);
  useFocusEffect(useCallback(() => stop, [stop]));

  return { isSpeaking, speakFrom, stop };
}
