package main

import (
	"errors"
	"os"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"wardline/server/internal/database"
)

// withDatabase opens DATABASE_URL and applies pending migrations before it runs a command.
func withDatabase(run func(command *cobra.Command, db *gorm.DB, args []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) (err error) {
		databaseURL := os.Getenv("DATABASE_URL")
		if databaseURL == "" {
			return errors.New("environment variable DATABASE_URL is not set")
		}
		db, err := database.Open(databaseURL)
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, database.Close(db)) }()
		if err := database.Migrate(command.Context(), db); err != nil {
			return err
		}
		return run(command, db, args)
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: withDatabase(func(command *cobra.Command, _ *gorm.DB, _ []string) error {
			return printLine(command, "The database schema is current.")
		}),
	}
}
