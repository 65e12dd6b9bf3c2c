import { Toast } from '../components/toast';
import { useUi } from '../state/ui_context';

export function ToastHost() {
    const { toast, toastCount, hideToast } = useUi();
    return toast && <Toast key={toastCount} {...toast} onDismiss={hideToast} />;
}
