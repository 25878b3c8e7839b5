package main

import (
	"fmt"
	"strconv"

	"wardline/server/internal/model"
	"wardline/server/internal/team"

	"github.com/google/uuid"
	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newTeamsCommand() *cobra.Command {
	return newGroupCommand("teams", "List and suspend teams",
		&cobra.Command{Use: "list", Short: "List every team", Args: cobra.NoArgs, RunE: withDatabase(listTeams)},
		&cobra.Command{
			Use:   "suspend ID",
			Short: "Block a team permanently and remove its outcomes from every probability",
			Args:  cobra.ExactArgs(1),
			RunE:  withDatabase(suspendTeam),
		},
	)
}

// newTeamService omits the limiter and the mailer, which no operator command uses.
func newTeamService(db *gorm.DB) *team.Service {
	return &team.Service{DB: db, Now: model.ReadSystemClock}
}

func listTeams(command *cobra.Command, db *gorm.DB, _ []string) error {
	summaries, err := newTeamService(db).ListSummaries(command.Context())
	if err != nil {
		return err
	}
	rows := [][]string{{"ID", "NAME", "STATE", "MEMBERS", "HOSPITALS", "COUNTED OUTCOMES"}}
	for _, summary := range summaries {
		rows = append(rows, []string{
			summary.ID.String(), summary.Name, formatTeamState(summary.Team),
			strconv.Itoa(summary.MemberCount), strconv.Itoa(summary.HospitalCount), strconv.Itoa(summary.OutcomeCount),
		})
	}
	return printTable(command, rows)
}

func formatTeamState(row model.Team) string {
	switch {
	case row.SuspendedAt != nil:
		return "suspended"
	case row.ArchivedAt != nil:
		return "archived"
	default:
		return "active"
	}
}

func suspendTeam(command *cobra.Command, db *gorm.DB, args []string) error {
	teamID, err := uuid.Parse(args[0])
	if err != nil {
		return fmt.Errorf("ID (%q) is not a UUID; see \"wardline teams list\"", args[0])
	}
	if err := newTeamService(db).Suspend(command.Context(), teamID); err != nil {
		return err
	}
	return printLine(command, "The team is suspended.")
}
