import type { history as english } from '../en/history';

export const history: typeof english = {
    thisWeek: 'สัปดาห์นี้',
    lastWeek: 'สัปดาห์ก่อน {{distance}}',
    weekBars: 'ระยะทางของแต่ละสัปดาห์ใน {{weeks}} สัปดาห์ล่าสุด เรียงจากเก่าไปใหม่: {{distances}}',
    weekTotals_one: '{{count}} ครั้ง · {{distance}}',
    weekTotals_other: '{{count}} ครั้ง · {{distance}}',
    deleteNamed: 'ลบ {{name}}',
};
