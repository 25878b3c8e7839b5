package main

import (
	"fmt"
	"log/slog"
	"net"

	"wardline/server/internal/app"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"
)

type serveConfig struct {
	Server app.Config
	SMTP   notification.SMTPConfig
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then run the API, sockets and jobs",
		Args:  cobra.NoArgs,
		RunE:  runServer,
	}
}

func runServer(command *cobra.Command, _ []string) error {
	config, err := env.ParseAs[serveConfig]()
	if err != nil {
		return err
	}
	mailer, err := notification.NewSMTPMailer(config.SMTP)
	if err != nil {
		return err
	}
	logging.Disable() // The Redis client would otherwise write unstructured lines during an outage.
	server, err := app.New(command.Context(), app.Options{
		Config: config.Server,
		Logger: slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)),
		Now:    model.ReadSystemClock,
		Mailer: mailer,
		// An operator enables push by passing a notification.PushGateway here; see docs/operations.md.
		PushGateway: nil,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.Server.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	return server.Run(command.Context(), listener)
}
