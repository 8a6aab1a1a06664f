import type { ComponentProps, ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { OutputRow } from '@/components/output/OutputRow';
import { RunLengthChips } from '@/components/tempo/RunLengthChips';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/containers';
import { Hint } from '@/components/ui/Typography';
import { CLICK_SOUNDS } from '@/core/audio/clickSounds';
import { clicksOf, COUNT_IN_BEATS, scheduleBeats } from '@/core/schedule/schedule';
import { usePlayback } from '@/hooks/usePlayback';
import { usePreference } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@/i18n/languages';
import { APPEARANCES, type Preferences } from '@/storage/preferencesFormat';

import { AboutSection } from './components/AboutSection';
import { BackupSection } from './components/BackupSection';
import { ProSection } from './components/ProSection';
import { useSectionStyles } from './styles';

type ChoiceKey = 'clickSound' | 'isEarsOnly' | 'appearance' | 'language';

interface PreferenceChoiceProps<Key extends ChoiceKey> extends Omit<
    ComponentProps<typeof ChoiceChips<Preferences[Key]>>,
    'chosen' | 'onChoose'
> {
    preference: Key;
    hint?: string;
    onChosen?: () => void;
}

const PreferenceChoice = <Key extends ChoiceKey>({
    preference,
    hint,
    onChosen,
    ...chips
}: PreferenceChoiceProps<Key>): ReactElement => {
    const [chosen, save] = usePreference(preference);
    const choose = (value: Preferences[Key]): void => {
        save(value);
        onChosen?.();
    };
    return (
        <Column title={chips.label}>
            <ChoiceChips chosen={chosen} onChoose={choose} {...chips} />
            {hint !== undefined && <Hint>{hint}</Hint>}
        </Column>
    );
};

const PREVIEW_BAR = scheduleBeats({ patternId: 'classic', bpm: 160, bars: 1 });
const PREVIEW = {
    clicks: clicksOf(PREVIEW_BAR).slice(COUNT_IN_BEATS),
    endMs: PREVIEW_BAR.durationMs,
};

export const Settings = (): ReactElement => {
    const st = useSectionStyles();
    const { t } = useI18n();
    const { start } = usePlayback();
    return (
        <ScreenLayout title={t('settings.title')}>
            <Column style={st.sections}>
                <Column title={t('settings.runLength')}>
                    <RunLengthChips testID="run-bars" />
                </Column>
                <PreferenceChoice
                    preference="clickSound"
                    label={t('settings.clickSound')}
                    options={CLICK_SOUNDS}
                    nameOf={(sound) => t(`settings.${sound}`)}
                    onChosen={() => start(PREVIEW)}
                    testID="click-sound"
                />
                <PreferenceChoice
                    preference="isEarsOnly"
                    label={t('settings.earsOnly')}
                    hint={t('settings.earsOnlyHint')}
                    options={[false, true]}
                    nameOf={(isOn) => t(isOn ? 'settings.on' : 'settings.off')}
                    testID="ears-only"
                />
                <Column title={t('calibration.title')}>
                    <OutputRow testID="open-calibration" />
                </Column>
                <PreferenceChoice
                    preference="appearance"
                    label={t('settings.appearance')}
                    options={APPEARANCES}
                    nameOf={(appearance) => t(`settings.${appearance}`)}
                    testID="appearance"
                />
                <BackupSection />
                <ProSection />
                <PreferenceChoice
                    preference="language"
                    label={t('settings.language')}
                    options={[null, ...LANGUAGE_CODES]}
                    nameOf={(code) => (code ? LANGUAGE_NAMES[code] : t('settings.followSystem'))}
                    testID="language"
                />
                <AboutSection />
            </Column>
        </ScreenLayout>
    );
};
