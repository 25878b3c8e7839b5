package httpapi

import (
	"context"

	"wardline/server/internal/account"
	"wardline/server/internal/model"
)

func (h *Handlers) RegisterUser(ctx context.Context, request RegisterUserRequestObject) (RegisterUserResponseObject, error) {
	body := request.Body
	credentials, err := h.Accounts.Register(ctx, toSignInInput(ctx, body.Email, body.Password, body.DeviceName), body.DisplayName)
	return RegisterUser201JSONResponse{Token: credentials.Token, User: h.toUser(credentials.User)}, err
}

func (h *Handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	body := request.Body
	credentials, err := h.Accounts.SignIn(ctx, toSignInInput(ctx, body.Email, body.Password, body.DeviceName))
	return SignIn200JSONResponse{Token: credentials.Token, User: h.toUser(credentials.User)}, err
}

func (h *Handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}

func (h *Handlers) ConfirmPasswordReset(ctx context.Context, request ConfirmPasswordResetRequestObject) (ConfirmPasswordResetResponseObject, error) {
	body := request.Body
	input := account.ResetInput{Email: body.Email, Code: body.Code, Password: body.Password, ClientAddress: getClientAddress(ctx)}
	return ConfirmPasswordReset204Response{}, h.Accounts.ConfirmPasswordReset(ctx, input)
}

func (h *Handlers) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	user, err := h.Accounts.GetProfile(ctx, getActor(ctx))
	return GetProfile200JSONResponse(h.toUser(user)), err
}

func (h *Handlers) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	body := request.Body
	user, err := h.Accounts.UpdateProfile(ctx, getActor(ctx), account.ProfilePatch{
		DisplayName: body.DisplayName, PushScope: body.PushScope, IsReminderMailEnabled: body.IsReminderMailEnabled,
	})
	return UpdateProfile200JSONResponse(h.toUser(user)), err
}

func (h *Handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	body := request.Body
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getActor(ctx), body.CurrentPassword, body.NewPassword)
}

func (h *Handlers) RequestDeletion(ctx context.Context, _ RequestDeletionRequestObject) (RequestDeletionResponseObject, error) {
	return RequestDeletion204Response{}, h.Accounts.RequestDeletion(ctx, getActor(ctx))
}

func (h *Handlers) CancelDeletion(ctx context.Context, _ CancelDeletionRequestObject) (CancelDeletionResponseObject, error) {
	return CancelDeletion204Response{}, h.Accounts.CancelDeletion(ctx, getActor(ctx))
}

func toSignInInput(ctx context.Context, email, password string, deviceName *string) account.SignInInput {
	return account.SignInInput{
		Email: email, Password: password, DeviceName: model.GetOrDefault(deviceName, ""), ClientAddress: getClientAddress(ctx),
	}
}

func (h *Handlers) toUser(user model.User) User {
	return User{
		ID:                    user.ID,
		DisplayName:           user.DisplayName,
		Email:                 user.Email,
		Role:                  user.Role,
		TeamID:                user.TeamID,
		HospitalID:            user.HospitalID,
		RequestedHospitalID:   user.RequestedHospitalID,
		PushScope:             user.PushScope,
		IsPushAvailable:       h.Pusher.IsAvailable(),
		IsReminderMailEnabled: user.IsReminderMailEnabled,
		DeletionRequestedAt:   user.DeletionRequestedAt,
	}
}
