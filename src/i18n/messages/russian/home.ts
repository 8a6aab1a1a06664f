export const home = {
    home: {
        greeting: 'Стучите под клик. Видна каждая миллисекунда.',
        faster: 'Быстрее',
        slower: 'Медленнее',
        quarters: 'BPM, в четвертях',
        eighths: 'Восьмые: {{rate}} в минуту',
        streak: 'Серия дней',
        runs: 'Попытки',
        getPro: 'Купить Pro',
    },
    tempo: {
        tap: 'Тап',
        tapHint: 'Нажимайте в такт, чтобы задать темп',
        type: '{{tempo}}. Ввести темп',
        notNumber: 'Введите одно число, например 120.',
        outOfRange: 'Темп может быть от {{min}} до {{max}}.',
    },
};
