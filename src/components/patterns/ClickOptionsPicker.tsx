import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import {
    asSounded,
    canClickOn,
    CLICK_ON_CHOICES,
    clickOptions,
    SILENT_BAR_CHOICES,
} from '@/core/schedule/clickOptions';
import { patternOf } from '@/core/patterns/patterns';
import type { RunSetup, SetupOptions } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Hint, Typography } from '../ui/Typography';
import { PhraseSketch } from './PhraseSketch';
import { usePatternStyles } from './styles';

interface ClickOptionsPickerProps {
    setup: RunSetup;
    /** Gets both options. One that is back at its default is undefined. */
    onChange: (options: SetupOptions) => void;
    testID: string;
}

const Choices = ({ setup, onChange }: Omit<ClickOptionsPickerProps, 'testID'>): ReactElement => {
    const st = usePatternStyles();
    const { t } = useI18n();
    const sounded = asSounded(setup);
    const { clickOn = 'note', silentBars = 0 } = setup;
    const offered = CLICK_ON_CHOICES.filter((one) => canClickOn(patternOf(setup), one));
    return (
        <>
            <PhraseSketch setup={sounded} />
            <Hint size="caption">{t('clickOptions.picture')}</Hint>
            <View style={st.section}>
                <Typography size="strong">{t('clickOptions.clickOn')}</Typography>
                <ChoiceChips
                    label={t('clickOptions.clickOn')}
                    options={offered}
                    chosen={offered.includes(clickOn) ? clickOn : 'pulse'}
                    nameOf={(one) => t(`clickOptions.${one}`)}
                    onChoose={(one) => onChange(clickOptions(one, silentBars))}
                    testID="click-on"
                />
                {setup.clickOn && !sounded.clickOn && <Hint>{t('clickOptions.sameAsNotes')}</Hint>}
            </View>
            <View style={st.section}>
                <Typography size="strong">{t('clickOptions.silentBars')}</Typography>
                <ChoiceChips
                    label={t('clickOptions.silentBars')}
                    options={SILENT_BAR_CHOICES}
                    chosen={silentBars}
                    nameOf={(bars) => (bars === 0 ? t('clickOptions.none') : String(bars))}
                    onChoose={(bars) => onChange(clickOptions(clickOn, bars))}
                    testID="silent-bars"
                />
                <Hint>
                    {setup.silentBars && !sounded.silentBars
                        ? t('clickOptions.tooShort')
                        : t('clickOptions.silenceHint')}
                </Hint>
            </View>
        </>
    );
};

/** What the click does, which opens a sheet that draws it and changes it. */
export const ClickOptionsPicker = ({
    setup,
    onChange,
    testID,
}: ClickOptionsPickerProps): ReactElement => {
    const { t } = useI18n();
    const [isOpen, setIsOpen] = useState(false);
    const { clickOn = 'note', silentBars } = asSounded(setup);
    const open = (): void => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    return (
        <>
            <ListRow
                title={t(`click.${clickOn}`)}
                detail={silentBars && t('click.silentBars', { count: silentBars })}
                leading={<Icon name="options-outline" tone="accent" />}
                icon="chevron-down"
                accessibilityHint={t('clickOptions.title')}
                testID={testID}
                onPress={open}
            />
            {isOpen && (
                <Sheet title={t('clickOptions.title')} onClose={() => setIsOpen(false)}>
                    <Choices setup={setup} onChange={onChange} />
                </Sheet>
            )}
        </>
    );
};
