import type { workout as english } from '../en/workout';

export const workout: typeof english = {
    pause: 'หยุดพัก',
    resume: 'วิ่งต่อ',
    paused: 'หยุดพักอยู่',
    saving: 'กำลังบันทึก…',
    stop: 'จบการวิ่ง',
    holdToStop: 'กดปุ่มจบการวิ่ง ค้างไว้ 1 วินาที',
    turn: 'หมุนหน้าจอ',
    turnShort: 'หมุน',
    editLayout: 'แก้ไขช่องข้อมูล',
    leave: 'กลับหน้าหลัก โดยยังวิ่งต่อ',
    podLost: 'ฟุตพอดไม่ส่งข้อมูล — ตรวจดูว่าปลุกแล้ว',
    writeFault: {
        full: 'พื้นที่เต็ม ข้อมูลยังอยู่ กำลังลองบันทึกใหม่',
        bug: 'แอปทำงานผิดพลาด จึงบันทึกต่อไม่ได้',
        other: 'บันทึกไม่สำเร็จ ข้อมูลยังอยู่ กำลังลองใหม่',
    },
    note: {
        average: 'เฉลี่ย',
        averageShort: 'เฉลี่ย',
        stride: 'ช่วงก้าว',
        usual: 'ปกติ',
        vsUsual: 'จากปกติ',
        lower: 'ต่ำกว่า {{by}}',
        higher: 'สูงกว่า {{by}}',
    },
    lastRep: 'เที่ยวล่าสุด',
    split: { km: 'กม. {{n}}', mi: 'ไมล์ {{n}}' },
    lack: {
        oldFirmware: 'ต้องใช้ เฟิร์มแวร์ 1.3.0',
        none: 'ฟุตพอดนี้ ไม่ส่งข้อมูล ท่าวิ่ง',
        hrMonitor: 'ยังไม่ได้จับคู่ เครื่องวัดชีพจร',
    },
    movement: { running: 'ที่เพซนี้', walking: 'กำลังเดิน', standing: 'ยืนพัก' },
    confirmStop: {
        title: 'จบการวิ่งนี้ไหม',
        end: 'จบการวิ่ง',
    },
    short: {
        title: 'ทิ้งการวิ่งสั้น ๆ นี้ไหม',
        body: 'การวิ่งนี้สั้นกว่า 30 วินาที',
        keep: 'เก็บไว้',
    },
    discard: 'ทิ้ง',
    notificationChannel: 'การวิ่งที่กำลังบันทึก',
};
