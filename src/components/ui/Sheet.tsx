import BottomSheet, {
    BottomSheetScrollView,
    type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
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
    /** A part of the content to have in view as the sheet opens. */
    opensAt?: RefObject<View | null>;
    testID?: string;
    children: ReactNode;
}

const TALLEST_SHARE = 0.9;
const ABOVE_START_SHARE = 0.3;
const SLIDE = { duration: 200 };

/** A bottom sheet, open for as long as it is mounted. Its title and Close stay in view. */
export const Sheet = ({ title, onClose, opensAt, testID, children }: SheetProps): ReactElement => {
    const st = useUiStyles();
    const { t } = useI18n();
    const { height } = useWindowDimensions();
    const { bottom } = useSafeAreaInsets();
    const scroller = useRef<BottomSheetScrollViewMethods>(null);
    const content = useRef<View>(null);
    const scrollToStart = (): void => {
        if (!content.current) return;
        opensAt?.current?.measureLayout(content.current, (_, top) =>
            scroller.current?.scrollTo({ y: top - height * ABOVE_START_SHARE, animated: false }),
        );
    };
    return (
        <Overlay label={title} onClose={onClose}>
            <Scrim onPress={onClose} />
            <BottomSheet
                enablePanDownToClose
                enableOverDrag={false}
                overDragResistanceFactor={0}
                onClose={onClose}
                // The library holds the content at its top until the sheet is fully open.
                onChange={scrollToStart}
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
                <BottomSheetScrollView
                    ref={scroller}
                    testID={testID}
                    stickyHeaderIndices={[0]}
                    style={st.sheetGround}
                >
                    <View>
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
                    </View>
                    <View
                        ref={content}
                        collapsable={false}
                        style={[st.sheetContent, { paddingBottom: bottom + GUTTER }]}
                    >
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </Overlay>
    );
};
