import { mountInstructorApp } from './mountInstructorApp';

mountInstructorApp();
