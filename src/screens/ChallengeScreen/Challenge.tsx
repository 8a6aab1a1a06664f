import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Frame } from '@/components/layout/Frame';
import { Copy, Hint } from '@/components/ui/Copy';
import { Field } from '@/components/ui/Field';
import { Panel, Row, Wrap } from '@/components/ui/Groups';
import { Captioned } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { planOf } from '@/core/run';
import { scoreOffsets } from '@/core/scoring/score';
import { MAX_PASTE_LENGTH, readShareCode, writeShareCode, type Shadow } from '@/core/shareCode';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useStack';
import { useWords } from '@/hooks/useWords';

const Preview = ({ shadow }: { shadow: Shadow }): ReactElement => {
    const { t, format } = useWords();
    const { accuracyPct, grade } = scoreOffsets(shadow.offsets, shadow.strayCount);
    return (
        <Panel testID="challenge-preview">
            <Row>
                <Captioned title={t(`pattern.${shadow.patternId}`)} detail={format.length(shadow)}>
                    <Hint>{`${t('common.accuracy')}: ${format.accuracy(accuracyPct)}`}</Hint>
                </Captioned>
                <Copy size="grade" tone="accent" testID="challenge-grade">
                    {grade}
                </Copy>
            </Row>
            {useLocks().isLocked(shadow) && <Copy size="small">{t('challenge.needsPro')}</Copy>}
        </Panel>
    );
};

export const Challenge = ({ navigation }: ScreenProps<'Challenge'>): ReactElement => {
    const { t, format } = useWords();
    const { isLocked, unlessLocked } = useLocks();
    const [text, setText] = useState('');
    const [loaded, setLoaded] = useState<Shadow | 'unreadable' | 'pasteFailed' | null>(null);
    const shadow = typeof loaded === 'object' ? loaded : null;

    const edit = (typed: string): void => {
        setText(typed);
        setLoaded(null);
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
                plan: planOf(against),
                shadowCode: writeShareCode(against),
            }),
        );

    return (
        <Frame
            title={t('challenge.title')}
            footer={
                <Wrap>
                    <PillButton
                        glyph="clipboard-outline"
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
                            glyph={isLocked(shadow) ? 'lock-closed' : 'play'}
                            label={t('challenge.play')}
                            testID="challenge-play"
                            onPress={() => play(shadow)}
                        />
                    )}
                </Wrap>
            }
        >
            {shadow ? <Preview shadow={shadow} /> : <Copy>{t('challenge.intro')}</Copy>}
            <Field
                label={t('challenge.field')}
                value={text}
                onChangeText={edit}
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
        </Frame>
    );
};
