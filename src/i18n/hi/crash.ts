import type { crash as source } from '../en/crash';

export const crash: typeof source = {
  title: 'कुछ गड़बड़ हो गई',
  message: 'आपका सेव किया हुआ सब कुछ इस फ़ोन में सुरक्षित है।',
  restart: 'फेरी फिर से खोलें',
};
