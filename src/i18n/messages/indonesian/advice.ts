export const advice = {
    advice: {
        'too-few': 'Tap terlalu sedikit untuk menilai timing kamu: tap sekali di setiap not.',
        'too-many':
            'Tap jauh lebih banyak daripada not, jadi timing kamu tidak bisa dinilai: tap sekali di setiap not.',
        'off-beat':
            'Tap kamu tidak mengikuti pola: dengarkan polanya di Belajar, atau perlambat tempo.',
        delay: 'Tap kamu telat sekitar {{size}}, tampaknya karena latensi headphone, bukan permainanmu.',
        'over-calibrated':
            'Tap kamu lebih awal sekitar {{size}}, jadi kalibrasinya tidak cocok lagi: periksa output atau kalibrasi ulang.',
        rushing: 'Kamu mendahului {{size}}: rileks dan biarkan klik datang sendiri.',
        dragging: 'Kamu tertinggal {{size}}: bergeraklah bersama irama, bukan bereaksi pada klik.',
        'note-early':
            '{{note}} lebih awal {{size}} daripada yang lain: tunggu sampai hitungannya penuh.',
        'note-late': '{{note}} lebih telat {{size}} daripada yang lain: bersiaplah lebih awal.',
        straight:
            'Not swing lebih awal {{size}}, jadi terdengar lurus, bukan swing: hitung triplet dan tap di not terakhirnya.',
        'note-missed':
            '{{note}} terlewat ({{part}} dari {{whole}}): ucapkan hitungannya sambil tap.',
        skipping:
            'Not tanpa tap: {{part}} dari {{whole}}. Perlambat sampai semuanya bisa kamu mainkan.',
        doubled:
            'Tap ganda: {{part}} dari {{whole}}. Tap dengan satu jari, lalu angkat sampai lepas.',
        'extra-taps':
            'Tap berlebih: {{part}}. Tetap hitung di antara not, tetapi tap polanya saja.',
        speeding:
            'Kamu bermain di {{tempo}}, dan di akhir lebih awal {{size}} daripada saat mulai: terus dengarkan sampai bar terakhir.',
        slowing:
            'Kamu bermain di {{tempo}}, dan di akhir lebih telat {{size}} daripada saat mulai: jaga energi sampai bar terakhir.',
        speedingAlone: 'Tanpa klik, tempomu naik ke {{tempo}}: hitung subdivisinya selama senyap.',
        slowingAlone:
            'Tanpa klik, tempomu turun ke {{tempo}}: terus bergerak bersama irama selama senyap.',
        uneven: 'Tap kamu maju mundur {{size}}: hitung subdivisinya dan perkecil gerakan.',
        clean: 'Bersih dan stabil.',
        'no-habit': 'Tidak ada kebiasaan yang menonjol di sesi ini.',
        either: 'Tap kamu sama cocoknya dengan {{first}} dan {{second}}. Mulai di not pertama dan berhenti di not terakhir untuk memastikannya.',
        'maybe-delay':
            'Mungkin ada latensi headphone sekitar {{size}}, atau tap kamu bergeser dari kliknya.',
        tooShort: 'Not terlalu sedikit untuk menilai timing kamu: mainkan lebih banyak bar.',
        stopping: 'Kamu berhenti saat kliknya berhenti: terus tap selama bar senyap.',
        wavering:
            'Tanpa klik, tempomu tidak terjaga ({{tempo}}): hitung subdivisinya selama senyap.',
    },
    innerClock: {
        title: 'Tempomu di bar senyap',
        set: 'Tempo klik {{tempo}}',
        untapped: 'Terus tap selama bar senyap untuk melihat tempo yang kamu jaga sendiri.',
        cameBack: 'Setelah senyap ke-{{number}}',
        aloneSpread: 'Sebaran tanpa klik',
        pacedSpread: 'Sebaran dengan klik',
        tooSparse:
            'Not di bar senyap ini terlalu sedikit untuk menunjukkan tempo: pilih lebih banyak bar senyap.',
        keepTapping: 'Terus tap selama senyap',
    },
    habit: {
        rushing: 'Mendahului',
        dragging: 'Tertinggal',
        uneven: 'Tap tidak rata',
        speeding: 'Makin cepat',
        slowing: 'Makin lambat',
        doubled: 'Tap ganda',
        skipping: 'Not terlewat',
        'extra-taps': 'Tap berlebih',
        'note-early': '{{note}}, terlalu awal',
        'note-late': '{{note}}, telat',
        'note-missed': '{{note}}, terlewat',
        stopping: 'Berhenti di bar senyap',
        wavering: 'Tempo naik turun',
    },
    praise: {
        tight: 'Bagus: tap kamu rapat, dengan sebaran hanya {{size}}.',
        steady: 'Bagus: tap kamu stabil, dengan sebaran {{size}}.',
        centred: 'Bagus: rata-rata kamu pas di ketukan.',
    },
    note: {
        beat: 'Ketukan {{number}}',
        eighth: 'Not seperdelapan ke-{{number}}',
        e: 'Not “e” di ketukan {{number}}',
        and: 'Not “n” di ketukan {{number}}',
        a: 'Not “a” di ketukan {{number}}',
        trip: 'Not “trip” di ketukan {{number}}',
        let: 'Not “let” di ketukan {{number}}',
        everyE: 'Not “e” di tiap ketukan',
        everyAnd: 'Not “n” di tiap ketukan',
        everyA: 'Not “a” di tiap ketukan',
        everyTrip: 'Not “trip” di tiap ketukan',
        everyLet: 'Tiap not swing',
        between: 'Tiap not di antara ketukan',
        inBar: '{{note}} di bar {{bar}}',
        everyLastTriplet: 'Not “let” di tiap ketukan',
    },
};
