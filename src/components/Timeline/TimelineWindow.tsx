import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Pattern } from '@/core/patterns/patterns';
import { useI18n } from '@/hooks/useI18n';
import { useIsShort } from '@/hooks/useIsShort';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { GUTTER } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { geometryOf, type Geometry } from './geometry';
import { useTimelineStyles } from './styles';

/** `next` warns of a gap, and `now` takes everything away that could give its time. */
export type Silence = 'next' | 'now';

interface TimelineWindowProps {
    pattern: Pattern;
    silence?: Silence;
    hasShadow?: boolean;
    isStill?: boolean;
    /** For the top right corner. */
    caption?: string;
    children: (geometry: Geometry, width: number) => ReactNode;
}

/** The card that bars are drawn in. */
export const TimelineWindow = ({
    pattern,
    silence,
    hasShadow,
    isStill,
    caption,
    children,
}: TimelineWindowProps): ReactElement => {
    const st = useTimelineStyles();
    const { t } = useI18n();
    const isShort = useIsShort();
    const [width, onLayout] = useMeasuredWidth(GUTTER);
    const geometry = useMemo(
        () => geometryOf(pattern, { width, isShort, hasShadow, isStill }),
        [pattern, width, isShort, hasShadow, isStill],
    );
    const isInGap = silence === 'now';
    return (
        <View
            accessible
            role="img"
            aria-label={t(isInGap ? 'play.keepGoing' : 'play.timeline')}
            testID="timeline"
            onLayout={onLayout}
            style={[st.window, { height: geometry.height }]}
        >
            {isInGap ? (
                <View testID="silent-bars" style={st.silence}>
                    <Icon name="volume-mute-outline" tone="accent" size={isShort ? 28 : 40} />
                    <Typography size="heading" allowFontScaling={false} isCentred>
                        {t('play.keepGoing')}
                    </Typography>
                </View>
            ) : (
                children(geometry, width)
            )}
            {silence === 'next' && (
                <View testID="silence-warning" style={[st.corner, st.warning]}>
                    <Icon name="volume-mute" tone="ink" size={14} />
                    <Typography size="caption" tone="ink" allowFontScaling={false}>
                        {t('play.silenceNext')}
                    </Typography>
                </View>
            )}
            {!silence && caption !== undefined && (
                <View style={st.corner}>
                    <Typography size="caption" tone="secondary" allowFontScaling={false}>
                        {caption}
                    </Typography>
                </View>
            )}
        </View>
    );
};
