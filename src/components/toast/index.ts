export { ToastProvider, useShowToast, type Toast } from './ToastProvider';
