package main

import (
	"log/slog"

	"wardline/server/internal/app"

	"github.com/spf13/cobra"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then run the API, sockets and jobs",
		Args:  cobra.NoArgs,
		RunE:  runServer,
	}
}

func runServer(command *cobra.Command, _ []string) error {
	return app.Serve(command.Context(), app.Options{
		Logger: slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)),
		// An operator enables push by passing a notification.PushGateway here; see docs/operations.md.
		PushGateway: nil,
	})
}
