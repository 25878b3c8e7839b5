package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/test/harness"
)

func assertBothMailPartsContain(t *testing.T, mail harness.ReceivedMail, expected string) {
	t.Helper()
	assert.Contains(t, mail.Text, expected)
	assert.Contains(t, mail.HTML, expected)
}

func TestInvitationMailHoldsInviteCode(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()

	admin.Post("/team/invitations", JSON{"email": unregisteredEmail}).RequireSuccess()

	assertBothMailPartsContain(t, receiveLatestMail(t, server, unregisteredEmail), *getOwnTeam(admin).InviteCode)
}

func TestNewMemberMailGoesToAdminsOnly(t *testing.T) {
	server := harness.NewServer(t)
	first, second := createTwoAdmins(server)
	coordinator := first.AddMember()
	server.WaitForOutbox()

	newMember := first.AddMember()

	assertBothMailPartsContain(t, receiveLatestMail(t, server, first.Email), newMember.Email)
	assertBothMailPartsContain(t, receiveLatestMail(t, server, second.Email), newMember.Email)
	assert.Empty(t, server.SMTP.ListMailsTo(coordinator.Email))
}

func TestResetMailHoldsCode(t *testing.T) {
	server, user, code := startPasswordReset(t)

	assertBothMailPartsContain(t, receiveLatestMail(t, server, user.Email), code)
}

func TestResetRequestSendsNoMailToUnregisteredAddress(t *testing.T) {
	server := harness.NewServer(t)

	server.NewClient().Post("/auth/password-reset", JSON{"email": unregisteredEmail}).RequireSuccess()

	server.WaitForOutbox()
	assert.Empty(t, server.SMTP.ListMailsTo(unregisteredEmail))
}

func TestDeletionIsConfirmedByMailAtRequestAndCompletion(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()

	completeAccountDeletion(server, user)

	mails := server.SMTP.ListMailsTo(user.Email)
	require.Len(t, mails, 2)
	assertBothMailPartsContain(t, mails[0], "will be deleted on")
	assertBothMailPartsContain(t, mails[1], "are deleted")
}

func TestMarkupAndLineBreaksInTeamNameStayTextInMail(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.NewClient().RegisterUser("Dana")
	admin.Post("/teams/join", JSON{"teamName": "<b>ICU</b>\r\n.\r\nBcc: spy@hospital.example\u2028{{.Code}}"}).RequireSuccess()

	admin.Post("/team/invitations", JSON{"email": unregisteredEmail}).RequireSuccess()

	mail := receiveLatestMail(t, server, unregisteredEmail)
	assert.Equal(t, []string{unregisteredEmail}, mail.Recipients)
	assert.Contains(t, mail.Text, "“<b>ICU</b> . Bcc: spy@hospital.example {{.Code}}”")
	assert.Contains(t, mail.HTML, "“&lt;b&gt;ICU&lt;/b&gt; . Bcc: spy@hospital.example {{.Code}}”")
}

func inviteDuringSMTPOutage(server *harness.Server, admin harness.User) {
	server.SMTP.IsDown.Store(true)
	admin.Post("/team/invitations", JSON{"email": unregisteredEmail}).RequireSuccess()
	harness.WaitUntil(admin.T, "the delivery has failed", func() bool { return server.SMTP.RefusedConnectionCount.Load() > 0 })
}

func TestInvitationIsDeliveredOnceAfterSMTPOutage(t *testing.T) {
	server := harness.NewServer(t)
	inviteDuringSMTPOutage(server, server.CreateAdmin())

	server.SMTP.IsDown.Store(false)
	server.Clock.Advance(10 * time.Second)

	server.WaitForOutbox()
	assert.Len(t, server.SMTP.ListMailsTo(unregisteredEmail), 1)
}

func TestReplacingInviteCodeWithdrawsUndeliveredInvitation(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()
	inviteDuringSMTPOutage(server, admin)

	admin.Post("/team/invite-code", nil).RequireSuccess()

	server.SMTP.IsDown.Store(false)
	server.Clock.Advance(10 * time.Second)
	server.WaitForOutbox()
	assert.Empty(t, server.SMTP.ListMailsTo(unregisteredEmail))
}

func TestRevokedFeedMailHasTextAndHTML(t *testing.T) {
	s := newHospitalTeamScenario(t)
	s.admin.Put(buildTeamMemberPath(s.member)+"/bed-manager", JSON{"hospitalId": s.hospital.ID}).RequireSuccess()
	s.createFeedClient()

	s.admin.Delete(buildTeamMemberPath(s.manager)).RequireSuccess()

	assertBothMailPartsContain(t, receiveLatestMail(t, s.server, s.member.Email), s.hospital.Name)
}

func TestReminderMailHasTextAndHTML(t *testing.T) {
	s := newHospitalTeamScenario(t)
	s.server.Clock.Advance(4 * time.Hour)

	s.server.RunScheduledTasks()

	assertBothMailPartsContain(t, receiveLatestMail(t, s.server, s.manager.Email), s.hospital.Name)
}
