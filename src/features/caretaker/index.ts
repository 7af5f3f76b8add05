import { AddVisitorScreen } from './screens/AddVisitorScreen';
import { CaretakerHomeScreen } from './screens/CaretakerHomeScreen';
import { JobsScreen } from './screens/JobsScreen';
import { MeterScreen } from './screens/MeterScreen';
import { ProblemsScreen } from './screens/ProblemsScreen';
import { QueueScreen } from './screens/QueueScreen';
import { ReadingScreen } from './screens/ReadingScreen';
import { ReportProblemScreen } from './screens/ReportProblemScreen';
import { VisitorLogScreen } from './screens/VisitorLogScreen';
import { VisitorsScreen } from './screens/VisitorsScreen';

export { CaretakerStores } from './application/CaretakerStores';
export { CaretakerSyncProvider } from './components/CaretakerSyncProvider';
export {
  JOB_ILLUSTRATIONS,
  JOBS,
  PURPOSE_ILLUSTRATIONS,
  type Illustration,
} from './components/illustrations';

export const CARETAKER_SCREENS = {
  CaretakerHome: CaretakerHomeScreen,
  CaretakerJobs: JobsScreen,
  CaretakerVisitors: VisitorsScreen,
  CaretakerAddVisitor: AddVisitorScreen,
  CaretakerVisitorLog: VisitorLogScreen,
  CaretakerMeter: MeterScreen,
  CaretakerReading: ReadingScreen,
  CaretakerReportProblem: ReportProblemScreen,
  CaretakerProblems: ProblemsScreen,
  CaretakerQueue: QueueScreen,
};
