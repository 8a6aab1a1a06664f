import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { PillButton } from '@/components/ui/PillButton';
import { useOutput } from '@/hooks/useOutput';
import { useStores } from '@/hooks/useStores';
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
    const { preferences } = useStores();
    const { route, isCalibrated } = useOutput();
    const [suggestedBefore] = useState(preferences.getState().suggestedRouteIds);
    const isShown =
        route.kind === 'bluetooth' && !isCalibrated && !suggestedBefore.includes(route.id);

    useEffect(() => {
        if (isShown)
            preferences.getState().change({ suggestedRouteIds: [...suggestedBefore, route.id] });
    }, [isShown, preferences, route.id, suggestedBefore]);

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
