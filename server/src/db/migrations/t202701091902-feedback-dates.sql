-- Anonymous feedback may be dated by its arrival, while edits are ordered by when they were written.
alter table feedback drop constraint feedback_check;
