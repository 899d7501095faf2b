export { ActiveJobs } from './ActiveJobs';
export { CreateForm } from './create/CreateForm';
export { JobMonitor } from './JobMonitor';
export { JobProgress } from './JobProgress';
export { JobsButton } from './JobsButton';
export { JobTile } from './JobTile';
export { JOB_TOOLS } from './jobTools';
export { useOpenJob } from './useOpenJob';
