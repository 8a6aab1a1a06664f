import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, once. */
export const useAnnouncement = (text: string): void => {
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
};
