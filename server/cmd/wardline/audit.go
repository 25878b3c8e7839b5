package main

import (
	"time"

	"wardline/server/internal/audit"

	"github.com/google/uuid"
	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newAuditCommand() *cobra.Command {
	var filter audit.Filter
	list := &cobra.Command{
		Use:   "list",
		Short: "List audit events, newest first",
		Args:  cobra.NoArgs,
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, _ []string) error {
			return listAuditEvents(command, db, filter)
		}),
	}
	flags := list.Flags()
	flags.TextVar(&filter.ID, "id", uuid.Nil, "only events whose actor, team or subject has this `UUID`")
	flags.StringVar((*string)(&filter.Action), "action", "", "only events with this action, such as member.removed")
	flags.TimeVar(&filter.Since, "since", time.Time{}, []string{time.DateOnly, time.RFC3339}, "only events from this date or RFC 3339 time")
	flags.IntVar(&filter.Limit, "limit", 1000, "maximum event count; 0 lists all")
	return newGroupCommand("audit", "Read the audit log", list)
}

func listAuditEvents(command *cobra.Command, db *gorm.DB, filter audit.Filter) error {
	events, err := audit.ListEvents(db.WithContext(command.Context()), filter)
	if err != nil {
		return err
	}
	rows := [][]string{{"TIME", "ACTION", "ACTOR", "TEAM", "SUBJECT"}}
	for _, event := range events {
		rows = append(rows, []string{
			event.At.Format(time.RFC3339), string(event.Action),
			formatOptionalID(event.ActorID), formatOptionalID(event.TeamID), event.SubjectID.String(),
		})
	}
	return printTable(command, rows)
}
