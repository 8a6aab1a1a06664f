import { useEffect } from 'react';

/** React Native Web's announceForAccessibility does nothing, so this adds an unseen alert to the page. */
export const useAnnouncement = (text: string): void => {
    useEffect(() => {
        const alert = document.createElement('div');
        alert.setAttribute('role', 'alert');
        alert.style.cssText =
            'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
        alert.textContent = text;
        document.body.append(alert);
        return () => alert.remove();
    }, [text]);
};
