package app

import (
	"cmp"
	"context"
	"time"

	"wardline/server/internal/account"
	"wardline/server/internal/alert"
	"wardline/server/internal/directory"
	"wardline/server/internal/hospital"
	"wardline/server/internal/httpapi"
	"wardline/server/internal/jobs"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"
	"wardline/server/internal/project"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/session"
	"wardline/server/internal/team"

	"gorm.io/gorm"
)

// newServices constructs every service. The HTTP handlers hold them all, so their struct serves as the container.
func newServices(db *gorm.DB, options Options) *httpapi.Handlers {
	now, mailer := options.Now, options.Mailer
	limiter := &ratelimit.Limiter{DB: db, Now: now}
	pusher := &notification.Pusher{DB: db, Now: now, Gateway: redactGatewayErrors(options.PushGateway)}
	sessions := &session.Service{DB: db, Now: now, JWTSecret: []byte(options.Config.JWTSecret), Pusher: pusher}
	hospitals := &hospital.Service{DB: db, Now: now, Mailer: mailer, Pusher: pusher}
	return &httpapi.Handlers{
		DB:        db,
		Pusher:    pusher,
		Sessions:  sessions,
		Hospitals: hospitals,
		Alerts:    &alert.Service{DB: db, Now: now, Pusher: pusher},
		Directory: &directory.Service{DB: db},
		Projects:  &project.Service{DB: db, Now: now, Hospitals: hospitals, Pusher: pusher},
		Teams:     &team.Service{DB: db, Now: now, Limiter: limiter, Mailer: mailer},
		Accounts: &account.Service{
			DB:                   db,
			Now:                  now,
			Sessions:             sessions,
			Limiter:              limiter,
			Mailer:               mailer,
			Hasher:               account.NewHasher(cmp.Or(options.PasswordHashCost, account.DefaultHashCost)),
			RegistrationsPerHour: options.Config.RegistrationsPerHour,
		},
	}
}

func listOutboxHandlers(services *httpapi.Handlers) map[outbox.Kind]jobs.Handler {
	return map[outbox.Kind]jobs.Handler{
		outbox.AlertPush:             services.Alerts.SendPush,
		outbox.AssignmentPush:        services.Projects.SendAssignmentPush,
		outbox.ReminderPush:          services.Hospitals.SendReminderPush,
		outbox.ReminderMail:          services.Hospitals.SendReminderMail,
		outbox.APIKeyRevokedMail:     services.Hospitals.SendAPIKeyRevokedMail,
		outbox.InvitationMail:        services.Teams.SendInvitationMail,
		outbox.NewMemberMail:         services.Teams.SendNewMemberMail,
		outbox.PasswordResetMail:     services.Accounts.SendPasswordResetMail,
		outbox.DeletionRequestedMail: services.Accounts.SendDeletionRequestedMail,
		outbox.DeletionCompletedMail: services.Accounts.SendDeletionCompletedMail,
	}
}

// ListScheduledTasks returns the tasks that Run repeats.
func (a *App) ListScheduledTasks() []jobs.ScheduledTask {
	services := a.Services
	deleteCompletedEntries := func(ctx context.Context) error {
		return outbox.DeleteCompleted(services.DB.WithContext(ctx), a.options.Now())
	}
	return []jobs.ScheduledTask{
		{Name: "scheduleReminders", Interval: time.Minute, Run: services.Hospitals.ScheduleReminders},
		{Name: "deleteDueAccounts", Interval: time.Minute, Run: services.Accounts.DeleteDueAccounts},
		{Name: "discountExpiredOutcomes", Interval: time.Minute, Run: services.Hospitals.DiscountExpiredOutcomes},
		{Name: "deleteExpiredSessions", Interval: time.Hour, Run: services.Sessions.DeleteExpired},
		{Name: "deleteExpiredResetCodes", Interval: time.Hour, Run: services.Accounts.DeleteExpiredResetCodes},
		{Name: "deleteExpiredClaimCodes", Interval: time.Hour, Run: services.Teams.DeleteExpiredClaimCodes},
		{Name: "deleteExpiredInvitations", Interval: time.Hour, Run: services.Teams.DeleteExpiredInvitations},
		{Name: "deleteExpiredNotices", Interval: time.Hour, Run: services.Accounts.DeleteExpiredNotices},
		{Name: "deleteExpiredAttemptCounters", Interval: time.Hour, Run: services.Accounts.Limiter.DeleteExpired},
		{Name: "deleteExpiredAlerts", Interval: time.Hour, Run: services.Alerts.DeleteExpired},
		{Name: "deleteCompletedOutboxEntries", Interval: time.Hour, Run: deleteCompletedEntries},
	}
}
