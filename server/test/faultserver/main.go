// Command faultserver is "wardline serve" with a PushGateway that prints each delivery as one line of JSON.
// The fault tests collect that output, so the record survives SIGKILL.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"log"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"wardline/server/internal/app"
	"wardline/server/internal/notification"
	"wardline/server/test/fake"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
)

type printingGateway struct {
	isBlocked bool
}

func (printingGateway) Register(context.Context, string) error { return nil }

func (g printingGateway) Deliver(ctx context.Context, userID uuid.UUID, push notification.Push) error {
	if g.isBlocked {
		<-ctx.Done()
		return ctx.Err()
	}
	return json.NewEncoder(os.Stdout).Encode(fake.Delivery{UserID: userID, Push: push})
}

func main() {
	var gateway printingGateway
	flag.BoolVar(&gateway.isBlocked, "block-pushes", false, "block each delivery until its timeout")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := app.Serve(ctx, app.Options{
		Logger:           slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		PushGateway:      gateway,
		PasswordHashCost: bcrypt.MinCost,
	})
	stop()
	if err != nil {
		log.Fatal(err)
	}
}
