import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { INPUTS } from '@/core/input/inputs';
import { useI18n } from '@/hooks/useI18n';
import { usePreferences, useServices } from '@/hooks/useStores';
import { useTapSource } from '@/hooks/useTapSource';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { INPUT_ICONS } from './inputIcons';
import { InputTrial } from './InputTrial';
import { useInputStyles } from './styles';

const Choices = (): ReactElement => {
    const st = useInputStyles();
    const { t } = useI18n();
    const services = useServices();
    const change = usePreferences((state) => state.change);
    const source = useTapSource();
    return (
        <View role="radiogroup" aria-label={t('input.title')} style={st.choices}>
            {INPUTS.filter((input) => services[input]).map((input) => {
                const isChosen = input === source.input;
                return (
                    <View key={input} style={[st.choice, isChosen && st.chosen]}>
                        <ListRow
                            role="radio"
                            aria-checked={isChosen}
                            title={t(`input.${input}`)}
                            detail={t(`input.${input}Hint`)}
                            leading={<Icon name={INPUT_ICONS[input]} tone="accent" />}
                            icon={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                            testID={`input-${input}`}
                            onPress={() => change({ input })}
                        />
                        {isChosen && input !== 'touch' && <InputTrial source={source} />}
                    </View>
                );
            })}
        </View>
    );
};

/** The chosen input, which opens a sheet to choose another and try it. */
export const InputPicker = (): ReactElement => {
    const { t } = useI18n();
    const { input } = useTapSource();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                title={t('input.row', { name: t(`input.${input}`) })}
                leading={<Icon name={INPUT_ICONS[input]} tone="accent" />}
                icon="chevron-down"
                testID="input-picker"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('input.title')} onClose={() => setIsOpen(false)}>
                    <Choices />
                </Sheet>
            )}
        </>
    );
};
