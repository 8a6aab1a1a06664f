export const progress = {
    next: {
        slower: 'Slower: {{tempo}}',
        faster: 'Faster: {{tempo}}',
    },
    tip: {
        slower: 'Next, play it slower, and count the subdivisions aloud.',
        faster: 'You are ready for a faster tempo.',
        sparser: 'Next, play with fewer clicks, and carry the pulse yourself.',
        silent: 'Next, add a silent bar, and see where you are when the click returns.',
        easier: 'Next, bring back more of the click until this feels secure.',
        learn: 'Next, loop it in Learn until your taps hide the click.',
    },
};
