export { ToastHost, useReserveBottomEdge, useToast } from './ToastHost';
