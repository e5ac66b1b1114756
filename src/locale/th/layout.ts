import type { layout as english } from '../en/layout';

export const layout: typeof english = {
    title: 'จัดหน้าจอวิ่ง',
    orientation: {
        title: 'แนวหน้าจอ',
        portrait: 'แนวตั้ง',
        landscape: 'แนวนอน',
    },
    hint: 'ใช้ {{used}} จาก {{most}} ช่อง แตะเพื่อตั้งค่า หรือลากที่จับเพื่อเรียงลำดับ',
    add: 'เพิ่มช่องข้อมูล',
    replace: {
        title: 'แทนที่ช่องไหน',
        body: 'หน้าจอมีได้ {{most}} ช่อง เลือกช่องที่จะแทนที่ด้วย{{name}}',
    },
    size: {
        title: 'ขนาด',
        S: 'เล็ก',
        M: 'กลาง',
        L: 'ใหญ่',
    },
    style: {
        title: 'รูปแบบ',
        number: 'ตัวเลข',
        bar: 'แถบ',
        dial: 'หน้าปัด',
    },
    position: 'ลำดับที่ {{place}} จาก {{total}}',
    moveUp: 'เลื่อนขึ้น',
    moveDown: 'เลื่อนลง',
    remove: 'นำช่องนี้ออก',
    lastTile: 'ต้องมีอย่างน้อยหนึ่งช่อง',
    undo: 'เลิกทำ',
    reset: {
        action: 'รีเซ็ตหน้าจอ',
        title: 'รีเซ็ตหน้าจอนี้ไหม',
        body: 'ช่องข้อมูลจะกลับเป็นค่าเริ่มต้น หน้าจออีกแนวยังเหมือนเดิม',
        confirm: 'รีเซ็ต',
    },
};
