import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/hooks/useI18n';
import { GUTTER } from '@/theme/metrics';

import { Heading } from './Typography';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Scrim } from './Scrim';
import { useUiStyles } from './styles';

interface SheetProps {
    title: string;
    onClose: () => void;
    testID?: string;
    children: ReactNode;
}

const TALLEST_SHARE = 0.9;
const SLIDE = { duration: 200 };

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = ({ title, onClose, testID, children }: SheetProps): ReactElement => {
    const st = useUiStyles();
    const { t } = useI18n();
    const { height } = useWindowDimensions();
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay label={title} onClose={onClose}>
            <Scrim onPress={onClose} />
            <BottomSheet
                enablePanDownToClose
                enableOverDrag={false}
                overDragResistanceFactor={0}
                onClose={onClose}
                maxDynamicContentSize={height * TALLEST_SHARE}
                animationConfigs={SLIDE}
                // The library's own background and handle carry English screen-reader labels.
                backgroundComponent={null}
                handleComponent={null}
                containerStyle={st.sheet}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
            >
                <BottomSheetScrollView style={st.sheetGround}>
                    <View testID={testID} style={{ paddingBottom: bottom + GUTTER }}>
                        <View style={st.sheetHeader}>
                            <View style={st.fill}>
                                <Heading>{title}</Heading>
                            </View>
                            <RoundButton
                                icon="close"
                                label={t('common.close')}
                                testID="go-back"
                                onPress={onClose}
                            />
                        </View>
                        <View style={st.sheetContent}>{children}</View>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </Overlay>
    );
};
