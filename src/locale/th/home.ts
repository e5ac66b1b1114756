import type { home as english } from '../en/home';

export const home: typeof english = {
    thisWeek_one: 'สัปดาห์นี้ {{count}} ครั้ง',
    thisWeek_other: 'สัปดาห์นี้ {{count}} ครั้ง',
    lastWeek: 'สัปดาห์ก่อน',
    day_one: '{{date}}: วิ่ง {{count}} ครั้ง',
    day_other: '{{date}}: วิ่ง {{count}} ครั้ง',
    demoLeftOut_one: 'ไม่นับการวิ่งสาธิต {{count}} ครั้ง',
    demoLeftOut_other: 'ไม่นับการวิ่งสาธิต {{count}} ครั้ง',
    start: 'เริ่มวิ่ง',
    recent: 'ล่าสุด',
    inProgress: 'กำลังวิ่ง',
    backToRun: 'กลับไปที่การวิ่ง',
    pod: {
        none: 'ยังไม่มีฟุตพอด',
        away: 'ฟุตพอดไม่ได้เชื่อมต่อ',
        connected: 'เชื่อมต่อฟุตพอดแล้ว',
    },
    hr: {
        none: 'ยังไม่มีเครื่องวัดชีพจร',
        away: 'เครื่องวัดชีพจรไม่ได้เชื่อมต่อ',
    },
    needPod: {
        title: 'จับคู่ฟุตพอดก่อน',
        body: 'ความเร็ว ระยะทาง และรอบขามาจากฟุตพอดที่รองเท้า หากยังไม่มีฟุตพอด ลองใช้แอปด้วยค่าจำลองได้ในโหมดสาธิต',
        devices: 'ไปที่อุปกรณ์',
        demo: 'เปิดโหมดสาธิต',
    },
};
