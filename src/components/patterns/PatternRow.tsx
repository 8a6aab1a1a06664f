import type { ReactElement } from 'react';

import type { PatternId } from '@/core/patterns/patterns';
import { asChoice } from '@/core/pro/access';
import { useI18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';

import { ListRow } from '../ui/ListRow';
import type { TouchableProps } from '../ui/Touchable';
import { PatternSketch } from './PatternSketch';

interface PatternRowProps extends TouchableProps {
    patternId: PatternId;
    icon: 'chevron-down' | 'checkmark' | null;
    /** Whether the sketch goes under the words, for want of room beside them. */
    isStacked: boolean;
}

export const PatternRow = ({ patternId, isStacked, ...rest }: PatternRowProps): ReactElement => {
    const { format } = useI18n();
    return (
        <ListRow
            title={format.pattern(patternId)}
            detail={format.patternFeel(patternId)}
            leading={!isStacked && <PatternSketch patternId={patternId} width={68} />}
            isLocked={useLocks().isLocked(asChoice({ patternId }))}
            {...rest}
        >
            {isStacked && <PatternSketch patternId={patternId} width={120} />}
        </ListRow>
    );
};
