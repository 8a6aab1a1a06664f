import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { KeepRhythmButton } from '@/components/patterns/KeepRhythmButton';
import { PatternSketch } from '@/components/patterns/PatternSketch';
import { Typography, Hint } from '@/components/ui/Typography';
import { Field } from '@/components/ui/Field';
import { Card, Row, Wrap } from '@/components/ui/containers';
import { Captioned } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { setupOf } from '@/core/schedule/setup';
import { scoreOffsets } from '@/core/scoring/score';
import {
    MAX_PASTE_LENGTH,
    readShareCode,
    writeShareCode,
    type Shadow,
} from '@/core/runs/shareCode';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

/** Just enough to tell that a text is too long. Laying out a huge one would freeze the screen. */
const FIELD_LENGTH = MAX_PASTE_LENGTH + 1;

const Preview = ({ shadow }: { shadow: Shadow }): ReactElement => {
    const { t, format } = useI18n();
    const { accuracyPct, grade } = scoreOffsets(shadow.offsets, shadow.strayCount);
    return (
        <Card testID="challenge-preview">
            <Row>
                <Captioned title={format.pattern(shadow.patternId)} detail={format.length(shadow)}>
                    <Hint>{`${t('common.accuracy')}: ${format.accuracy(accuracyPct)}`}</Hint>
                </Captioned>
                <Typography size="grade" tone="accent" testID="challenge-grade">
                    {grade}
                </Typography>
            </Row>
            <PatternSketch patternId={shadow.patternId} width={160} />
            <KeepRhythmButton patternId={shadow.patternId} />
            {useLocks().isLocked(shadow) && (
                <Typography size="small">{t('challenge.needsPro')}</Typography>
            )}
        </Card>
    );
};

export const Challenge = ({ navigation }: ScreenProps<'Challenge'>): ReactElement => {
    const { t, format } = useI18n();
    const { isLocked, unlessLocked } = useLocks();
    const [text, setText] = useState('');
    const [loaded, setLoaded] = useState<Shadow | 'unreadable' | 'pasteFailed' | null>(null);
    const shadow = typeof loaded === 'object' ? loaded : null;

    const edit = (typed: string): void => {
        setText(typed.slice(0, FIELD_LENGTH));
        setLoaded(typed.length > MAX_PASTE_LENGTH ? 'unreadable' : null);
    };
    const load = (): void => {
        Keyboard.dismiss();
        setLoaded(readShareCode(text) ?? 'unreadable');
    };
    const paste = async (): Promise<void> => {
        const pasted = await getStringAsync().catch(() => '');
        if (pasted) edit(pasted);
        else setLoaded('pasteFailed');
    };
    const play = (against: Shadow): void =>
        unlessLocked(against, () =>
            navigation.navigate('Play', {
                setup: setupOf(against),
                shadowCode: writeShareCode(against),
            }),
        );

    return (
        <ScreenLayout
            title={t('challenge.title')}
            footer={
                <Wrap>
                    <PillButton
                        icon="clipboard-outline"
                        label={t('challenge.paste')}
                        testID="challenge-paste"
                        onPress={() => void paste()}
                    />
                    <PillButton
                        look={shadow ? 'plain' : 'primary'}
                        label={t('challenge.load')}
                        testID="challenge-load"
                        onPress={load}
                    />
                    {shadow && (
                        <PillButton
                            look="primary"
                            icon={isLocked(shadow) ? 'lock-closed' : 'play'}
                            label={t('challenge.play')}
                            testID="challenge-play"
                            onPress={() => play(shadow)}
                        />
                    )}
                </Wrap>
            }
        >
            {shadow ? <Preview shadow={shadow} /> : <Typography>{t('challenge.intro')}</Typography>}
            <Field
                label={t('challenge.field')}
                value={text}
                onChangeText={edit}
                maxLength={FIELD_LENGTH}
                multiline
                autoCorrect={false}
                autoCapitalize="none"
                autoComplete="off"
                spellCheck={false}
                problem={typeof loaded === 'string' ? t(`challenge.${loaded}`) : null}
                problemTestID="challenge-error"
                testID="challenge-input"
            />
            {loaded === 'unreadable' && (
                <Hint>
                    {text.length > MAX_PASTE_LENGTH
                        ? t('challenge.tooLong', { limit: format.number(MAX_PASTE_LENGTH) })
                        : t('challenge.unreadableHint')}
                </Hint>
            )}
        </ScreenLayout>
    );
};
