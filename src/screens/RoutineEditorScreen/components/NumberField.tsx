import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import type { Limits } from '@/core/schedule/setup';
import { readWhole } from '@/core/routines/routineDraft';
import { useI18n } from '@/hooks/useI18n';

interface NumberFieldProps {
    label: string;
    value: string;
    limits: Limits;
    /** Until the first try to save, a half-typed number is no mistake. */
    isChecked: boolean;
    onChangeText: (text: string) => void;
    testID: string;
}

export const NumberField = ({ limits, isChecked, ...field }: NumberFieldProps): ReactElement => {
    const { t } = useI18n();
    const isBad = isChecked && readWhole(field.value, limits) === null;
    return (
        <Field
            isInRow
            inputMode="numeric"
            selectTextOnFocus
            problem={isBad ? t('editor.badNumber', { ...limits }) : null}
            problemTestID={`${field.testID}-error`}
            {...field}
        />
    );
};
