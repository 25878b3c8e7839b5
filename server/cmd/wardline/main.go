// Command wardline runs the Wardline server and its operator commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1) // cobra has printed the error.
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "wardline", Short: "The Wardline server and its operator commands", SilenceUsage: true}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newHospitalsCommand(), newTeamsCommand(), newAuditCommand())
	return root
}

// newGroupCommand fails on an unknown subcommand, where cobra would print the help and succeed.
func newGroupCommand(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}
