import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { PillButton } from '@/components/ui/PillButton';
import { useOutput } from '@/hooks/useOutput';
import { usePreferences } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { usePlayStyles } from '../styles';

/** Shown for one run on each uncalibrated Bluetooth output. The run goes on regardless. */
export const BluetoothSuggestion = ({
    onCalibrate,
}: {
    onCalibrate: () => void;
}): ReactElement | null => {
    const st = usePlayStyles();
    const { t } = useI18n();
    const change = usePreferences((state) => state.change);
    const { route, isCalibrated } = useOutput();
    const [suggestedBefore] = useState(usePreferences((state) => state.suggestedRouteIds));
    const isShown =
        route.kind === 'bluetooth' && !isCalibrated && !suggestedBefore.includes(route.id);

    useEffect(() => {
        if (isShown) change({ suggestedRouteIds: [...suggestedBefore, route.id] });
    }, [isShown, change, route.id, suggestedBefore]);

    if (!isShown) return null;
    return (
        <View style={st.suggestion} testID="calibration-suggestion">
            <Typography size="caption" style={st.fill}>
                {t('play.suggestion')}
            </Typography>
            <View>
                <PillButton
                    label={t('common.calibrate')}
                    testID="suggested-calibration"
                    onPress={onCalibrate}
                />
            </View>
        </View>
    );
};
