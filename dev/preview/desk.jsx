import { createRoot } from 'react-dom/client'

import ControlPanel from './ControlPanel'

createRoot(document.getElementById('controls')).render(<ControlPanel />)
