export { formatSchoolTime } from '#modules/school/time';
