import type { ReactElement } from 'react';
import { View } from 'react-native';

import { habitText } from '@/components/RunReport/habitText';
import { Row } from '@/components/ui/containers';
import { Icon } from '@/components/ui/Icon';
import { Captioned } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { Hint } from '@/components/ui/Typography';
import type { PracticePlan } from '@/core/progress/todaysPractice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n, type I18n } from '@/hooks/useI18n';

import { useHomeStyles } from '../styles';
import { usePracticePlan } from '../usePracticePlan';

const whyText = (i18n: I18n, { why }: PracticePlan): string =>
    why.kind === 'habit'
        ? i18n.t('practice.habit', { habit: habitText(i18n, why.in, why.habit) })
        : i18n.t(`practice.${why.kind}`);

/** Today's practice: why, and its steps. One press plays it. */
export const PracticeTile = (): ReactElement => {
    const st = useHomeStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    const navigation = useAppNavigation();
    const plan = usePracticePlan();
    return (
        <Touchable
            testID="start-practice"
            isDisabled={!plan}
            style={st.practice}
            contentStyle={st.practiceContent}
            onPress={() => plan && navigation.navigate('Play', { practice: plan.steps })}
        >
            <Row>
                <Captioned
                    title={`${t('routines.today')} · ${t('unit.minutes', { value: 5 })}`}
                    detail={plan ? whyText(i18n, plan) : undefined}
                />
                <Icon name="play-circle" tone="accent" size={36} />
            </Row>
            <View>
                {plan?.steps.map((step, index) => (
                    <Hint key={index} size="caption" testID="practice-step">
                        {`${index + 1}. ${format.setup(step)}`}
                    </Hint>
                ))}
            </View>
        </Touchable>
    );
};
