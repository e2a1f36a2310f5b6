import type { crash as source } from '../en/crash';

export const crash: typeof source = {
  title: 'काहीतरी बिघडले',
  message: 'तुम्ही सेव्ह केलेले सगळे या फोनमध्ये सुरक्षित आहे.',
  restart: 'फेरी पुन्हा उघडा',
};
