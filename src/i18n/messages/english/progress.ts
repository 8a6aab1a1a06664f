export const progress = {
    next: {
        slower: 'Slower: {{tempo}}',
        faster: 'Faster: {{tempo}}',
        again: 'Keep tapping',
    },
    tip: {
        slower: 'Next, play it slower, and count the subdivisions aloud.',
        faster: 'You are ready for a faster tempo.',
        sparser: 'Next, play with fewer clicks, and carry the pulse yourself.',
        silent: 'Next, add a silent bar, and see where you are when the click returns.',
        easier: 'Next, bring back more of the click until this feels secure.',
        learn: 'Next, loop it in Learn until your taps hide the click.',
        again: 'Next, play it again, and tap right through the silence.',
    },
    progress: {
        title: 'Progress',
        better: 'Better by {{change}}: from {{from}} to {{to}}.',
        worse: 'Worse by {{change}}: from {{from}} to {{to}}.',
        same: 'The same, as far as your runs can tell: about {{usual}}.',
        tooLittle:
            'Too little to compare yet. Play Today’s practice each day. Days to go: about {{days}}.',
        method: 'Like for like: only runs with the same pattern, click and input are compared, allowing for tempo.',
        harder: 'You played harder material in the last 7 days, which lowers accuracy.',
        easier: 'You played easier material in the last 7 days, which raises accuracy.',
    },
    practice: {
        gentle: 'Your daily check, then a gentle start.',
        innerClock: 'Your daily check, then your inner clock, since no habit stands out.',
        habit: 'Your daily check, then your most lasting habit: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Steps that showed it: {{part}} of {{whole}}.',
        noThread: 'No habit ran through the steps.',
    },
};
