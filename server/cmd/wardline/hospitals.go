package main

import (
	"strings"

	"wardline/server/internal/directory"
	"wardline/server/internal/model"

	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newHospitalsCommand() *cobra.Command {
	return newGroupCommand("hospitals", "Manage the hospital directory",
		newImportCommand(),
		&cobra.Command{
			Use:   "list [QUERY]",
			Short: "List the hospitals whose source id, name or city contains QUERY",
			RunE:  withDatabase(listHospitals),
		},
		&cobra.Command{
			Use:   "create-claim-code SOURCE_ID",
			Short: "Print a single-use code, valid for 14 days, that links the hospital to a team",
			Args:  cobra.ExactArgs(1),
			RunE:  withDatabase(createClaimCode),
		},
		&cobra.Command{
			Use:   "unlink-team SOURCE_ID",
			Short: "Unlink the hospital's team, bed managers and API key",
			Args:  cobra.ExactArgs(1),
			RunE:  withDatabase(unlinkTeam),
		},
	)
}

func listHospitals(command *cobra.Command, db *gorm.DB, args []string) error {
	service := directory.Service{DB: db}
	summaries, err := service.ListSummaries(command.Context(), strings.Join(args, " "))
	if err != nil {
		return err
	}
	rows := [][]string{{"SOURCE ID", "NAME", "CITY", "STATE", "TEAM", "LAST PUBLISH"}}
	for _, summary := range summaries {
		if summary.IsDelisted {
			summary.Name += " (closed)"
		}
		rows = append(rows, []string{
			summary.SourceID, summary.Name, summary.City, summary.State,
			model.GetOrDefault(summary.TeamName, emptyCell), formatOptionalTime(summary.StatusUpdatedAt),
		})
	}
	return printTable(command, rows)
}

func createClaimCode(command *cobra.Command, db *gorm.DB, args []string) error {
	claimCode, err := newTeamService(db).CreateClaimCode(command.Context(), args[0])
	if err != nil {
		return err
	}
	return printLine(command, claimCode)
}

func unlinkTeam(command *cobra.Command, db *gorm.DB, args []string) error {
	if err := newTeamService(db).UnlinkHospital(command.Context(), args[0]); err != nil {
		return err
	}
	return printLine(command, "The hospital now has no team, bed manager or API key.")
}
