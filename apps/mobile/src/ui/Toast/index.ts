export { ToastHost, useDismissToast, useReserveBottomEdge, useToast } from './ToastHost';
