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
};
