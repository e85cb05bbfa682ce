import type { Control } from 'react-hook-form';
import type { ActivityFormValues } from '../../../domain/live/activityForm';
import type { ActivityDefinition } from '../../../domain/live/records';

export type ActivityControl = Control<ActivityFormValues, unknown, ActivityDefinition>;
