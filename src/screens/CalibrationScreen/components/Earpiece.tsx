import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Row } from '@/components/ui/containers';
import { Typography } from '@/components/ui/Typography';
import type { OutputRoute } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

/** How to let the microphone hear headphones: an earbud under a phone's lower edge. Nothing for the speaker. */
export const Earpiece = ({ route }: { route: OutputRoute }): ReactElement | null => {
    const palette = usePalette();
    const { t } = useI18n();
    if (route.kind === 'speaker') return null;
    return (
        <Row testID="measure-earpiece">
            <View aria-hidden>
                <Svg width={96} height={96} viewBox="0 0 96 96">
                    <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
                        <Path
                            d="M14 2v34a12 12 0 0 0 12 12h44a12 12 0 0 0 12-12V2"
                            stroke={palette.text}
                        />
                        <Rect
                            x={43}
                            y={8}
                            width={10}
                            height={17}
                            rx={5}
                            stroke={palette.secondary}
                        />
                        <Path d="M38 20a10 10 0 0 0 20 0M48 30v6" stroke={palette.secondary} />
                        <Circle cx={48} cy={48} r={3} fill={palette.text} />
                        <Path
                            d="M34 54a9 9 0 0 0 0 10M28 52a15 15 0 0 0 0 14M62 54a9 9 0 0 1 0 10M68 52a15 15 0 0 1 0 14"
                            stroke={palette.accent}
                        />
                        <G fill={palette.sand} stroke={palette.accent}>
                            <Rect x={48} y={77} width={40} height={10} rx={5} />
                            <Rect x={41} y={54} width={14} height={16} rx={6} />
                            <Circle cx={48} cy={77} r={13} />
                        </G>
                    </G>
                </Svg>
            </View>
            <Typography size="small">{t('measure.earpiece')}</Typography>
        </Row>
    );
};
