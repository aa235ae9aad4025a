// Generated from server/openapi.json by `npm run generate`. Do not edit.
export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Health */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ready': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Readiness */
    get: operations['get_readiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/jobs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Job Health */
    get: operations['get_job_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/availability': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Availability */
    get: operations['get_availability'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/day-schedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Day Schedule */
    get: operations['list_day_schedule'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Reservations
     * @description List a member's reservations or, with `roomId`, one room's day.
     */
    get: operations['list_reservations'];
    put?: never;
    /** Create Reservation */
    post: operations['create_reservation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations/quote': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Quote Reservation */
    get: operations['quote_reservation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Reservation */
    get: operations['get_reservation'];
    put?: never;
    post?: never;
    /** Cancel Reservation */
    delete: operations['cancel_reservation'];
    options?: never;
    head?: never;
    /** Update Reservation */
    patch: operations['update_reservation'];
    trace?: never;
  };
  '/visitors': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Visitors
     * @description List the visitors that a member expects today or later.
     */
    get: operations['list_visitors'];
    put?: never;
    /** Create Visitor */
    post: operations['create_visitor'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/visitors/today': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Today Visitors
     * @description List today's expected visitors of every member.
     */
    get: operations['list_today_visitors'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/visitors/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Visitor */
    get: operations['get_visitor'];
    put?: never;
    post?: never;
    /** Delete Visitor */
    delete: operations['delete_visitor'];
    options?: never;
    head?: never;
    /** Update Visitor */
    patch: operations['update_visitor'];
    trace?: never;
  };
  '/visitors/{id}/arrival': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Record Visitor Arrival
     * @description Send the visitor alert to the member who expects this visitor.
     */
    post: operations['record_visitor_arrival'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Alerts */
    get: operations['list_alerts'];
    put?: never;
    /** Create Alert */
    post: operations['create_alert'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/today': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Today Entries
     * @description List what reception logged today, for every member.
     */
    get: operations['list_today_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/mail': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Waiting Mail
     * @description List every member's uncollected mail.
     */
    get: operations['list_waiting_mail'];
    put?: never;
    /** Create Mail With Photo */
    post: operations['create_mail_with_photo'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark All Alerts Read */
    post: operations['mark_all_alerts_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Withdraw Alert */
    delete: operations['withdraw_alert'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Alert Read */
    post: operations['mark_alert_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{id}/reply': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reply To Alert */
    post: operations['reply_to_alert'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{id}/collection': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Collect Mail */
    post: operations['collect_mail'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{id}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download Alert Photo */
    get: operations['download_alert_photo'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Messages */
    get: operations['list_messages'];
    put?: never;
    /** Create Message */
    post: operations['create_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/calendar-feed': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Calendar Feed */
    get: operations['get_calendar_feed'];
    /** Create Calendar Feed */
    put: operations['create_calendar_feed'];
    post?: never;
    /** Revoke Calendar Feed */
    delete: operations['revoke_calendar_feed'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/calendar.ics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Download Calendar Feed
     * @description Serve a calendar app, which cannot sign in: `token` is the only credential.
     */
    get: operations['download_calendar_feed'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/home': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Home */
    get: operations['get_home'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queue-counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Queue Counts */
    get: operations['get_queue_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/print-jobs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Print Jobs
     * @description List a member's print jobs. Staff who pass no `memberId` get those of every member.
     */
    get: operations['list_print_jobs'];
    put?: never;
    /** Create Print Job */
    post: operations['create_print_job'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/print-jobs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Print Job */
    patch: operations['update_print_job'];
    trace?: never;
  };
  '/print-jobs/{id}/file': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download Print Job File */
    get: operations['download_print_job_file'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Orders
     * @description List a member's orders. Staff who pass no `memberId` get those of every member.
     */
    get: operations['list_orders'];
    put?: never;
    /** Create Order */
    post: operations['create_order'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orders/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Order */
    patch: operations['update_order'];
    trace?: never;
  };
  '/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Sessions */
    get: operations['list_sessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/current': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Check In Status */
    get: operations['get_check_in_status'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/attendance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Attendance
     * @description List who is in, who left today, or the flagged sessions of any day.
     */
    get: operations['list_attendance'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Session Counts */
    get: operations['get_session_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/checkin': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Check In Member */
    post: operations['check_in_member'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/checkout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Check Out Member */
    post: operations['check_out_member'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Session */
    get: operations['get_session'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Correct Session */
    patch: operations['correct_session'];
    trace?: never;
  };
  '/sessions/{id}/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Confirm Session */
    post: operations['confirm_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept Session */
    post: operations['accept_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/quote': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Quote Session Correction */
    get: operations['quote_session_correction'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Invoices
     * @description List a member's invoices, newest first. Without `memberId`, staff get every member's.
     */
    get: operations['list_invoices'];
    put?: never;
    /** Create Invoice */
    post: operations['create_invoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Invoices */
    get: operations['export_invoices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Preview Invoice */
    get: operations['preview_invoice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Invoice */
    get: operations['get_invoice'];
    put?: never;
    post?: never;
    /** Void Invoice */
    delete: operations['void_invoice'];
    options?: never;
    head?: never;
    /** Update Invoice */
    patch: operations['update_invoice'];
    trace?: never;
  };
  '/invoices/{id}/payment': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record Payment */
    post: operations['record_payment'];
    /** Reverse Payment */
    delete: operations['reverse_payment'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/slip': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download Slip */
    get: operations['download_slip'];
    /** Attach Slip */
    put: operations['attach_slip'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/statement': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Statement
     * @description Return the statement of `month`, by default the current one.
     */
    get: operations['get_statement'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/statement/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Statement */
    get: operations['export_statement'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/charges': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Charge */
    post: operations['create_charge'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Change Password
     * @description Change the caller's password, and sign out their other devices.
     */
    post: operations['change_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign In */
    post: operations['sign_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Refresh Tokens */
    post: operations['refresh_tokens'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Password Reset */
    post: operations['request_password_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Confirm Password Reset */
    post: operations['confirm_password_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/unread': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Unread Counts */
    get: operations['get_unread_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/billing-runs/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Preview Billing Run */
    get: operations['preview_billing_run'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/billing-runs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Billing Run */
    post: operations['create_billing_run'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Members */
    get: operations['list_members'];
    put?: never;
    /** Invite Member */
    post: operations['invite_member'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Import Members
     * @description Import a CSV file, entirely or not at all. `preview` answers 200 and changes nothing.
     */
    post: operations['import_members'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Member */
    get: operations['get_member'];
    put?: never;
    post?: never;
    /** Delete Member */
    delete: operations['delete_member'];
    options?: never;
    head?: never;
    /**
     * Update Member
     * @description Change an account. A change of `role`, `email` or `active` signs the member out.
     */
    patch: operations['update_member'];
    trace?: never;
  };
  '/members/{id}/invitation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Resend Invitation */
    post: operations['resend_invitation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/companies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Companies */
    get: operations['list_companies'];
    put?: never;
    /** Create Company */
    post: operations['create_company'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/companies/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Company */
    get: operations['get_company'];
    put?: never;
    post?: never;
    /** Delete Company */
    delete: operations['delete_company'];
    options?: never;
    head?: never;
    /** Update Company */
    patch: operations['update_company'];
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Profile */
    get: operations['get_profile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Profile */
    patch: operations['update_profile'];
    trace?: never;
  };
  '/notices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Notices */
    get: operations['list_notices'];
    put?: never;
    /**
     * Create Notice
     * @description Post a notice. Its pushes are queued here, and sent after the response.
     */
    post: operations['create_notice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notices/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark All Notices Read */
    post: operations['mark_all_notices_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notices/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Notice */
    get: operations['get_notice'];
    put?: never;
    post?: never;
    /** Withdraw Notice */
    delete: operations['withdraw_notice'];
    options?: never;
    head?: never;
    /**
     * Update Notice
     * @description Edit a notice. No new push is sent.
     */
    patch: operations['update_notice'];
    trace?: never;
  };
  '/notices/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Notice Read */
    post: operations['mark_notice_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/push-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Register Push Token */
    post: operations['register_push_token'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/office': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Office */
    get: operations['get_office'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Update Office
     * @description Change settings. Reservations outside the resulting hours are listed, not cancelled.
     */
    patch: operations['update_office'];
    trace?: never;
  };
  '/office/affected-reservations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Affected Reservations
     * @description List, in one page, the upcoming reservations that are outside opening hours.
     */
    get: operations['list_affected_reservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Items
     * @description List the catalogue by name. `includeInactive` applies to staff only.
     */
    get: operations['list_items'];
    put?: never;
    /** Create Item */
    post: operations['create_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/items/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Item */
    get: operations['get_item'];
    put?: never;
    post?: never;
    /** Delete Item */
    delete: operations['delete_item'];
    options?: never;
    head?: never;
    /** Update Item */
    patch: operations['update_item'];
    trace?: never;
  };
  '/packages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Packages */
    get: operations['list_packages'];
    put?: never;
    /** Create Package */
    post: operations['create_package'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/packages/all': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Office Packages */
    get: operations['list_office_packages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/packages/usages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Package Usages */
    get: operations['list_package_usages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/packages/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Package */
    get: operations['get_package'];
    put?: never;
    post?: never;
    /** Delete Package */
    delete: operations['delete_package'];
    options?: never;
    head?: never;
    /** Update Package */
    patch: operations['update_package'];
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Own Data */
    get: operations['export_own_data'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/delete-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Deletion */
    post: operations['request_deletion'];
    /** Withdraw Deletion Request */
    delete: operations['withdraw_deletion_request'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/deletion-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Deletion Requests */
    get: operations['list_deletion_requests'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{id}/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Deletion Status */
    get: operations['get_deletion_status'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/overview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Overview */
    get: operations['get_overview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Report */
    get: operations['get_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/audit-log': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Audit Entries */
    get: operations['list_audit_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/room-blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Room Blocks */
    get: operations['list_room_blocks'];
    put?: never;
    /** Create Room Block */
    post: operations['create_room_block'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/room-blocks/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Room Block */
    delete: operations['delete_room_block'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservation-series/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Preview Series */
    get: operations['preview_series'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservation-series': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Series */
    post: operations['create_series'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations/{id}/following': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Preview Series Cancellation
     * @description Tell what cancelling this reservation and the later ones of its series would cost.
     */
    get: operations['preview_series_cancellation'];
    put?: never;
    post?: never;
    /**
     * Cancel Following Reservations
     * @description Answer 409 if more than `expectedLateCount` of the reservations would be charged.
     */
    delete: operations['cancel_following_reservations'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/waitlist': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Waitlist Entries */
    get: operations['list_waitlist_entries'];
    put?: never;
    /** Create Waitlist Entry */
    post: operations['create_waitlist_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/waitlist/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Waitlist Entry */
    delete: operations['delete_waitlist_entry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rooms': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Rooms */
    get: operations['list_rooms'];
    put?: never;
    /** Create Room */
    post: operations['create_room'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rooms/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Room */
    get: operations['get_room'];
    put?: never;
    post?: never;
    /**
     * Delete Room
     * @description Delete a room, or archive it if it has past or cancelled reservations.
     */
    delete: operations['delete_room'];
    options?: never;
    head?: never;
    /** Update Room */
    patch: operations['update_room'];
    trace?: never;
  };
  '/rooms/{id}/reservations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Room Reservations
     * @description List the room's upcoming reservations, which prevent its deletion.
     */
    get: operations['list_room_reservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AlertCreate */
    AlertCreate: {
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** From */
      from: string;
      kind: components['schemas']['AlertKind'];
      /**
       * Detail
       * @default
       */
      detail: string;
    };
    /**
     * AlertKind
     * @enum {string}
     */
    AlertKind: 'call' | 'visitor' | 'mail';
    /**
     * AlertRead
     * @description `replyUntil` is set for a visitor, `collectedAt` for mail and `messageId` for a message.
     */
    AlertRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      kind: components['schemas']['AlertKind'];
      /** From */
      from: string;
      /** Detail */
      detail: string;
      /** Phone */
      phone: string;
      /** Messageid */
      messageId: string | null;
      /** Hasphoto */
      hasPhoto: boolean;
      reply: components['schemas']['VisitorReply'] | null;
      /** Replyuntil */
      replyUntil: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Readat */
      readAt: string | null;
      /** Collectedat */
      collectedAt: string | null;
    };
    /**
     * AttendanceGroup
     * @enum {string}
     */
    AttendanceGroup: 'present' | 'departed' | 'flagged';
    /**
     * AuditEntryRead
     * @description `actorName` is null once that account is deleted.
     */
    AuditEntryRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Action */
      action: string;
      /** Description */
      description: string;
      /** Actorname */
      actorName: string | null;
      /** Memberid */
      memberId: string | null;
      /** Membername */
      memberName: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** AuthTokensRead */
    AuthTokensRead: {
      /** Accesstoken */
      accessToken: string;
      /** Refreshtoken */
      refreshToken: string;
      member: components['schemas']['MemberRead'];
    };
    /**
     * AvailabilityRead
     * @description `opensAt` and `closesAt` are null on a closed date.
     */
    AvailabilityRead: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Opensat */
      opensAt: string | null;
      /** Closesat */
      closesAt: string | null;
      /** Rooms */
      rooms: components['schemas']['RoomAvailabilityRead'][];
    };
    /**
     * BillingPreviewRead
     * @description What a month close would issue. The figures cover all pages.
     */
    BillingPreviewRead: {
      /** Items */
      items: components['schemas']['MemberTotalRead'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Invoicecount */
      invoiceCount: number;
      /** Totalcents */
      totalCents: number;
      /** Flaggedsessioncount */
      flaggedSessionCount: number;
      /** Uncollectedprintcount */
      uncollectedPrintCount: number;
      lastRun: components['schemas']['BillingRunRead'] | null;
    };
    /**
     * BillingRunCreate
     * @description A total other than `expectedTotalCents` answers 409 and issues nothing.
     */
    BillingRunCreate: {
      /** Month */
      month: string;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Expectedtotalcents */
      expectedTotalCents?: number | null;
    };
    /** BillingRunRead */
    BillingRunRead: {
      /** Invoicecount */
      invoiceCount: number;
      /** Totalcents */
      totalCents: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Month */
      month: string;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * BlockerKind
     * @enum {string}
     */
    BlockerKind:
      | 'unpaid_invoices'
      | 'uninvoiced_amount'
      | 'uninvoiced_credit'
      | 'future_reservations'
      | 'open_session';
    /** Body_import_members */
    Body_import_members: {
      /** File */
      file: string;
      /**
       * Preview
       * @default false
       */
      preview: boolean;
      /**
       * Invite
       * @default true
       */
      invite: boolean;
    };
    /**
     * CalendarFeedRead
     * @description `url` is null while the member has no link.
     */
    CalendarFeedRead: {
      /** Url */
      url: string | null;
    };
    /** CategoryTotalRead */
    CategoryTotalRead: {
      category: components['schemas']['ChargeCategory'];
      /** Totalcents */
      totalCents: number;
    };
    /**
     * ChargeCategory
     * @enum {string}
     */
    ChargeCategory: 'rooms' | 'hours' | 'items' | 'prints' | 'other';
    /**
     * ChargeCreate
     * @description With an earlier `month`, the charge counts in that month instead of the current one.
     */
    ChargeCreate: {
      /** Label */
      label: string;
      /** Amountcents */
      amountCents: number;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Month */
      month?: string | null;
    };
    /**
     * ChargeKind
     * @enum {string}
     */
    ChargeKind:
      | 'reservation'
      | 'late_cancellation'
      | 'pay_per_use'
      | 'pay_per_use_adjustment'
      | 'package'
      | 'package_adjustment'
      | 'order'
      | 'print_job'
      | 'manual'
      | 'manual_reversal';
    /**
     * ChargeRead
     * @description `label` and `kindLabel` are in the request's language. `quantity` is minutes or pages.
     */
    ChargeRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ChargeKind'];
      category: components['schemas']['ChargeCategory'];
      /** Refid */
      refId: string | null;
      /** Label */
      label: string;
      /** Kindlabel */
      kindLabel: string;
      /** Quantity */
      quantity: number;
      /** Iscoveredbypackage */
      isCoveredByPackage: boolean;
      /** Amountcents */
      amountCents: number;
      /**
       * Occurredat
       * Format: date-time
       */
      occurredAt: string;
    };
    /**
     * CheckInStatusRead
     * @description `session` and `quote` are null unless the member is checked in.
     *
     *     `remainingPackageMinutes` is the balance of all valid packages, after the quoted check-out.
     */
    CheckInStatusRead: {
      /**
       * Now
       * Format: date-time
       */
      now: string;
      session: components['schemas']['SessionRead'] | null;
      quote: components['schemas']['CheckOutQuoteRead'] | null;
      /** Remainingpackageminutes */
      remainingPackageMinutes: number;
      /** Hourlypricecents */
      hourlyPriceCents: number;
      /**
       * Autocloseat
       * Format: date-time
       */
      autoCloseAt: string;
    };
    /**
     * CheckOutQuoteRead
     * @description The cost of checking out at any time until `expiresAt`.
     */
    CheckOutQuoteRead: {
      /** Minutes */
      minutes: number;
      /** Packageminutes */
      packageMinutes: number;
      /** Payperuseminutes */
      payPerUseMinutes: number;
      /** Pricecents */
      priceCents: number;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /**
     * CompanyConsumptionRead
     * @description `id` and `name` are null for the members who have no company.
     */
    CompanyConsumptionRead: {
      /** Id */
      id: string | null;
      /** Name */
      name: string | null;
      /** Totalcents */
      totalCents: number;
    };
    /** CompanyCreate */
    CompanyCreate: {
      /** Name */
      name: string;
      /**
       * Taxid
       * @default
       */
      taxId: string;
    };
    /** CompanyRead */
    CompanyRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Taxid */
      taxId: string;
    };
    /** CompanyUpdate */
    CompanyUpdate: {
      /** Name */
      name?: string | null;
      /** Taxid */
      taxId?: string | null;
    };
    /**
     * CorrectionQuoteRead
     * @description The cost of a session after a correction, and what the member gets back.
     */
    CorrectionQuoteRead: {
      /** Minutes */
      minutes: number;
      /** Packageminutes */
      packageMinutes: number;
      /** Payperuseminutes */
      payPerUseMinutes: number;
      /** Pricecents */
      priceCents: number;
      /** Creditedcents */
      creditedCents: number;
      /** Returnedminutes */
      returnedMinutes: number;
    };
    /** CostTotalRead */
    CostTotalRead: {
      /** Reservationcount */
      reservationCount: number;
      /** Packageminutes */
      packageMinutes: number;
      /** Pricecents */
      priceCents: number;
    };
    /** Credentials */
    Credentials: {
      /** Email */
      email: string;
      /** Password */
      password: string;
    };
    /**
     * DeletedItemRead
     * @description `isArchived` is true if the item was kept because an order refers to it.
     */
    DeletedItemRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      icon: components['schemas']['ItemIcon'];
      /** Active */
      active: boolean;
      /** Isarchived */
      isArchived: boolean;
    };
    /**
     * DeletedRoomRead
     * @description `isArchived` is true if the room was kept, inactive, because it has history.
     */
    DeletedRoomRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      type: components['schemas']['RoomType'];
      /** Capacity */
      capacity: number;
      /** Equipment */
      equipment: string[];
      /** Hourlyprice */
      hourlyPrice: number;
      /** Packageeligible */
      packageEligible: boolean;
      /** Active */
      active: boolean;
      /** Isarchived */
      isArchived: boolean;
    };
    /** DeletionBlockerRead */
    DeletionBlockerRead: {
      kind: components['schemas']['BlockerKind'];
      /** Message */
      message: string;
    };
    /** DeletionStatusRead */
    DeletionStatusRead: {
      member: components['schemas']['MemberRead'];
      /** Blockers */
      blockers: components['schemas']['DeletionBlockerRead'][];
    };
    /** DirectoryCompanyRead */
    DirectoryCompanyRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Taxid */
      taxId: string;
      /** Membercount */
      memberCount: number;
    };
    /** DirectoryMemberRead */
    DirectoryMemberRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Authid
       * Format: uuid
       */
      authId: string;
      /** Email */
      email: string;
      /** Name */
      name: string;
      /** Phone */
      phone: string;
      /** Taxid */
      taxId: string;
      /** Companyid */
      companyId: string | null;
      company: components['schemas']['CompanyRead'] | null;
      role: components['schemas']['Role'];
      /** Active */
      active: boolean;
      /** Isinvitationpending */
      isInvitationPending: boolean;
      language: components['schemas']['Language'];
      prefs: components['schemas']['PrefsRead'];
      /** Deletionrequested */
      deletionRequested: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Ischeckedin
       * @default false
       */
      isCheckedIn: boolean;
    };
    /**
     * EditableLine
     * @description Refuses a response's line with `isEditable` false, which would be billed twice.
     */
    EditableLine: {
      /** Label */
      label: string;
      /** Amountcents */
      amountCents: number;
      /**
       * Iseditable
       * @default true
       */
      isEditable: boolean;
    };
    /** ErrorRead */
    ErrorRead: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Fields */
      fields?: {
        [key: string]: string;
      } | null;
    };
    /** ExpectedOccurrence */
    ExpectedOccurrence: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /** Pricecents */
      priceCents: number;
      /** Packageid */
      packageId: string | null;
    };
    /**
     * ExtensionOfferRead
     * @description The free slot that follows a reservation in progress.
     */
    ExtensionOfferRead: {
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /** Roomname */
      roomName: string;
      /** Title */
      title: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      quote: components['schemas']['QuoteRead'];
    };
    /**
     * FileType
     * @enum {string}
     */
    FileType: 'pdf' | 'docx' | 'jpg' | 'png';
    /**
     * HomeRead
     * @description Everything on the member's Home screen. `hours` is null without a valid package.
     */
    HomeRead: {
      /**
       * Now
       * Format: date-time
       */
      now: string;
      hours: components['schemas']['HoursSummaryRead'] | null;
      /** Todayreservations */
      todayReservations: components['schemas']['ReservationRead'][];
      /** Freeroomcount */
      freeRoomCount: number;
      extensionOffer: components['schemas']['ExtensionOfferRead'] | null;
      session: components['schemas']['SessionRead'] | null;
      overdue: components['schemas']['InvoiceTotalsRead'];
      queueCounts: components['schemas']['QueueCountsRead'];
      /** Latestalerts */
      latestAlerts: components['schemas']['AlertRead'][];
    };
    /** HourOccupancyRead */
    HourOccupancyRead: {
      /** Hour */
      hour: number;
      /** Percent */
      percent: number;
    };
    /** HoursSummaryRead */
    HoursSummaryRead: {
      /** Remainingminutes */
      remainingMinutes: number;
      /** Islow */
      isLow: boolean;
    };
    /**
     * InvoiceCreate
     * @description `lines` are added to the member's uninvoiced charges.
     */
    InvoiceCreate: {
      /** Month */
      month: string;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Expectedtotalcents */
      expectedTotalCents?: number | null;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Lines */
      lines?: components['schemas']['ManualLine'][];
    };
    /**
     * InvoiceLineRead
     * @description `isEditable` marks a line that an admin typed on this invoice.
     */
    InvoiceLineRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ChargeKind'];
      category: components['schemas']['ChargeCategory'];
      /** Refid */
      refId: string | null;
      /** Label */
      label: string;
      /** Kindlabel */
      kindLabel: string;
      /** Quantity */
      quantity: number;
      /** Iscoveredbypackage */
      isCoveredByPackage: boolean;
      /** Amountcents */
      amountCents: number;
      /**
       * Occurredat
       * Format: date-time
       */
      occurredAt: string;
      /** Iseditable */
      isEditable: boolean;
    };
    /**
     * InvoiceListItemRead
     * @description `lines` is null with `includeLines=false`.
     */
    InvoiceListItemRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Memberid */
      memberId: string | null;
      /** Membername */
      memberName: string;
      /** Payername */
      payerName: string;
      /** Payertaxid */
      payerTaxId: string;
      /** Number */
      number: string;
      /** Month */
      month: string;
      /** Totalcents */
      totalCents: number;
      state: components['schemas']['InvoiceState'];
      /**
       * Issuedat
       * Format: date-time
       */
      issuedAt: string;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Paidon */
      paidOn: string | null;
      /** Slippath */
      slipPath: string | null;
      /** Slipbarcode */
      slipBarcode: string | null;
      /** Lines */
      lines: components['schemas']['LineSummaryRead'][] | null;
    };
    /**
     * InvoicePage
     * @description The overdue figures cover all pages, and ignore the `state` filter.
     */
    InvoicePage: {
      /** Items */
      items: components['schemas']['InvoiceListItemRead'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Overduetotalcents */
      overdueTotalCents: number;
      /** Overduecount */
      overdueCount: number;
    };
    /**
     * InvoicePreviewRead
     * @description The uninvoiced charges that a new invoice would take.
     */
    InvoicePreviewRead: {
      /** Lines */
      lines: components['schemas']['ChargeRead'][];
      /** Totalcents */
      totalCents: number;
    };
    /**
     * InvoiceRead
     * @description `slip` and `pixCode` are null unless the invoice is open or overdue.
     */
    InvoiceRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Memberid */
      memberId: string | null;
      /** Membername */
      memberName: string;
      /** Payername */
      payerName: string;
      /** Payertaxid */
      payerTaxId: string;
      /** Number */
      number: string;
      /** Month */
      month: string;
      /** Totalcents */
      totalCents: number;
      state: components['schemas']['InvoiceState'];
      /**
       * Issuedat
       * Format: date-time
       */
      issuedAt: string;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Paidon */
      paidOn: string | null;
      /** Slippath */
      slipPath: string | null;
      /** Slipbarcode */
      slipBarcode: string | null;
      /** Lines */
      lines: components['schemas']['InvoiceLineRead'][];
      slip: components['schemas']['SlipRead'] | null;
      /** Pixcode */
      pixCode: string | null;
    };
    /**
     * InvoiceState
     * @description OVERDUE is never stored: an OPEN invoice reads as overdue after its due date.
     * @enum {string}
     */
    InvoiceState: 'open' | 'overdue' | 'paid' | 'void';
    /** InvoiceTotalsRead */
    InvoiceTotalsRead: {
      /** Invoicecount */
      invoiceCount: number;
      /** Totalcents */
      totalCents: number;
    };
    /**
     * InvoiceUpdate
     * @description `lines` replaces the invoice's editable lines and leaves its other lines intact.
     */
    InvoiceUpdate: {
      /** Duedate */
      dueDate?: string | null;
      /** Lines */
      lines?: components['schemas']['EditableLine'][] | null;
    };
    /** ItemCreate */
    ItemCreate: {
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      /** @default other */
      icon: components['schemas']['ItemIcon'];
      /**
       * Active
       * @default true
       */
      active: boolean;
    };
    /**
     * ItemIcon
     * @enum {string}
     */
    ItemIcon:
      | 'coffee'
      | 'tea'
      | 'soft_drink'
      | 'juice'
      | 'water'
      | 'pastry'
      | 'cookie'
      | 'sweet'
      | 'sandwich'
      | 'fruit'
      | 'stationery'
      | 'other';
    /** ItemRead */
    ItemRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      icon: components['schemas']['ItemIcon'];
      /** Active */
      active: boolean;
    };
    /** ItemUpdate */
    ItemUpdate: {
      /** Name */
      name?: string | null;
      /** Pricecents */
      priceCents?: number | null;
      icon?: components['schemas']['ItemIcon'] | null;
      /** Active */
      active?: boolean | null;
    };
    /**
     * JobStatusRead
     * @description `last_run_at` is the oldest heartbeat, or null if a monitored job has never succeeded.
     */
    JobStatusRead: {
      /** Isstopped */
      isStopped: boolean;
      /** Lastrunat */
      lastRunAt: string | null;
    };
    /**
     * Language
     * @enum {string}
     */
    Language: 'en' | 'pt';
    /** LineSummaryRead */
    LineSummaryRead: {
      kind: components['schemas']['ChargeKind'];
      /** Refid */
      refId: string | null;
      /** Label */
      label: string;
      /** Amountcents */
      amountCents: number;
    };
    /** LogEntryRead */
    LogEntryRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      kind: components['schemas']['AlertKind'];
      /** From */
      from: string;
      /** Detail */
      detail: string;
      /** Phone */
      phone: string;
      /** Messageid */
      messageId: string | null;
      /** Hasphoto */
      hasPhoto: boolean;
      reply: components['schemas']['VisitorReply'] | null;
      /** Replyuntil */
      replyUntil: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Readat */
      readAt: string | null;
      /** Collectedat */
      collectedAt: string | null;
      /** Membername */
      memberName: string;
    };
    /** MailWithPhotoCreate */
    MailWithPhotoCreate: {
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** From */
      from: string;
      /**
       * Detail
       * @default
       */
      detail: string;
      /** File */
      file: string;
    };
    /**
     * ManualLine
     * @description A typed charge. A negative `amountCents` is a credit.
     */
    ManualLine: {
      /** Label */
      label: string;
      /** Amountcents */
      amountCents: number;
    };
    /** MemberChargeRead */
    MemberChargeRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ChargeKind'];
      category: components['schemas']['ChargeCategory'];
      /** Refid */
      refId: string | null;
      /** Label */
      label: string;
      /** Kindlabel */
      kindLabel: string;
      /** Quantity */
      quantity: number;
      /** Iscoveredbypackage */
      isCoveredByPackage: boolean;
      /** Amountcents */
      amountCents: number;
      /**
       * Occurredat
       * Format: date-time
       */
      occurredAt: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
    };
    /**
     * MemberCreate
     * @description `language` is that of the invitation. It defaults to the language of the request.
     */
    MemberCreate: {
      /** Name */
      name: string;
      /** Email */
      email: string;
      /** @default member */
      role: components['schemas']['Role'];
      /**
       * Phone
       * @default
       */
      phone: string;
      /**
       * Taxid
       * @default
       */
      taxId: string;
      /** Companyid */
      companyId?: string | null;
      language?: components['schemas']['Language'] | null;
    };
    /**
     * MemberImportRead
     * @description `previewRows` holds the first rows of a preview, new members first. An import has none.
     */
    MemberImportRead: {
      /** Newmembercount */
      newMemberCount: number;
      /** Existingmembercount */
      existingMemberCount: number;
      /** Newcompanycount */
      newCompanyCount: number;
      /** Ignoredcolumns */
      ignoredColumns: string[];
      /** Previewrows */
      previewRows: components['schemas']['PreviewRowRead'][];
    };
    /** MemberOrderRead */
    MemberOrderRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Note */
      note: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Lines */
      lines: components['schemas']['OrderLineRead'][];
      state: components['schemas']['OrderState'];
      /** Totalcents */
      totalCents: number;
      /** Membername */
      memberName: string;
    };
    /** MemberPackageRead */
    MemberPackageRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Totalminutes */
      totalMinutes: number;
      /** Usedminutes */
      usedMinutes: number;
      /** Remainingminutes */
      remainingMinutes: number;
      /** Pricecents */
      priceCents: number;
      /**
       * Validuntil
       * Format: date
       */
      validUntil: string;
      state: components['schemas']['PackageState'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Membername */
      memberName: string;
    };
    /** MemberPrintJobRead */
    MemberPrintJobRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Note */
      note: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Filepath */
      filePath: string | null;
      /** Filename */
      fileName: string;
      fileType: components['schemas']['FileType'];
      /** Pages */
      pages: number | null;
      /** Copies */
      copies: number;
      /** Color */
      color: boolean;
      /** Duplex */
      duplex: boolean;
      /** Pagepricecents */
      pagePriceCents: number;
      /** Pricecents */
      priceCents: number | null;
      state: components['schemas']['PrintJobState'];
      /** Reason */
      reason: string | null;
      /** Membername */
      memberName: string;
    };
    /** MemberRead */
    MemberRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Authid
       * Format: uuid
       */
      authId: string;
      /** Email */
      email: string;
      /** Name */
      name: string;
      /** Phone */
      phone: string;
      /** Taxid */
      taxId: string;
      /** Companyid */
      companyId: string | null;
      company: components['schemas']['CompanyRead'] | null;
      role: components['schemas']['Role'];
      /** Active */
      active: boolean;
      /** Isinvitationpending */
      isInvitationPending: boolean;
      language: components['schemas']['Language'];
      prefs: components['schemas']['PrefsRead'];
      /** Deletionrequested */
      deletionRequested: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** MemberSessionRead */
    MemberSessionRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /**
       * Inat
       * Format: date-time
       */
      inAt: string;
      /** Outat */
      outAt: string | null;
      /**
       * Autocloseat
       * Format: date-time
       */
      autoCloseAt: string;
      /** Hourlypricecents */
      hourlyPriceCents: number;
      /** Minutes */
      minutes: number | null;
      /** Packageminutes */
      packageMinutes: number;
      /** Payperuseminutes */
      payPerUseMinutes: number;
      /** Pricecents */
      priceCents: number;
      /** Packageid */
      packageId: string | null;
      /** Isconfirmed */
      isConfirmed: boolean;
      /** Isautoclosed */
      isAutoClosed: boolean;
      /** Isflagged */
      isFlagged: boolean;
      /** Membername */
      memberName: string;
    };
    /**
     * MemberTotalRead
     * @description `id` is the member's. A total of zero or less makes no invoice and carries forward.
     */
    MemberTotalRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Companyname */
      companyName: string | null;
      /** Totalcents */
      totalCents: number;
      /** Flaggedsessioncount */
      flaggedSessionCount: number;
      /** Uncollectedprintcount */
      uncollectedPrintCount: number;
    };
    /** MemberUpdate */
    MemberUpdate: {
      /** Name */
      name?: string | null;
      /** Email */
      email?: string | null;
      role?: components['schemas']['Role'] | null;
      /** Phone */
      phone?: string | null;
      /** Taxid */
      taxId?: string | null;
      /** Companyid */
      companyId?: string | null;
      /** Active */
      active?: boolean | null;
    };
    /** MessageCreate */
    MessageCreate: {
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** From */
      from: string;
      /** Phone */
      phone?: string | null;
      /** Body */
      body: string;
    };
    /** MessageRead */
    MessageRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** From */
      from: string;
      /** Phone */
      phone: string;
      /** Body */
      body: string;
      /** Takenby */
      takenBy: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** MonthRevenueRead */
    MonthRevenueRead: {
      /** Month */
      month: string;
      /** Totalcents */
      totalCents: number;
      /** Categories */
      categories: components['schemas']['CategoryTotalRead'][];
    };
    /**
     * NoticeCategory
     * @enum {string}
     */
    NoticeCategory: 'event' | 'lecture' | 'course' | 'notice' | 'promotion';
    /** NoticeCreate */
    NoticeCreate: {
      category: components['schemas']['NoticeCategory'];
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** Eventat */
      eventAt?: string | null;
    };
    /**
     * NoticeRead
     * @description `isUnread` is the caller's own state.
     */
    NoticeRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      category: components['schemas']['NoticeCategory'];
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** Eventat */
      eventAt: string | null;
      /** Createdby */
      createdBy: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Isunread */
      isUnread: boolean;
    };
    /** NoticeUpdate */
    NoticeUpdate: {
      category?: components['schemas']['NoticeCategory'] | null;
      /** Title */
      title?: string | null;
      /** Body */
      body?: string | null;
      /** Eventat */
      eventAt?: string | null;
    };
    /**
     * OccupancyRead
     * @description Each percentage is booked minutes over the minutes that the rooms are open.
     */
    OccupancyRead: {
      /** Percent */
      percent: number;
      /** Rooms */
      rooms: components['schemas']['RoomOccupancyRead'][];
      /** Hours */
      hours: components['schemas']['HourOccupancyRead'][];
    };
    /**
     * OccurrenceRead
     * @description Has either a `quote` or a `skipReason`.
     */
    OccurrenceRead: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      quote: components['schemas']['QuoteRead'] | null;
      skipReason: components['schemas']['SkipReason'] | null;
    };
    /** OfficeCountsRead */
    OfficeCountsRead: {
      /** Membercount */
      memberCount: number;
      /** Companycount */
      companyCount: number;
      /** Roomcount */
      roomCount: number;
      /** Itemcount */
      itemCount: number;
      /** Lowpackagecount */
      lowPackageCount: number;
      /** Deletionrequestcount */
      deletionRequestCount: number;
      /** Missingslipcount */
      missingSlipCount: number;
    };
    /** OfficeRead */
    OfficeRead: {
      /** Name */
      name: string;
      /** City */
      city: string;
      /** Timezone */
      timeZone: string;
      /** Openinghours */
      openingHours: components['schemas']['OpeningHoursRead'][];
      /** Closeddates */
      closedDates: string[];
      /** Payperusehourlypricecents */
      payPerUseHourlyPriceCents: number;
      /** Monopagepricecents */
      monoPagePriceCents: number;
      /** Colorpagepricecents */
      colorPagePriceCents: number;
      /** Pixkey */
      pixKey: string;
      /** Receptionphone */
      receptionPhone: string;
      /** Helpurl */
      helpUrl: string;
      /** Privacyurl */
      privacyUrl: string;
      /**
       * Now
       * Format: date-time
       */
      now: string;
    };
    /**
     * OfficeUpdate
     * @description A list replaces the stored one. A weekday missing from `openingHours` is closed.
     */
    OfficeUpdate: {
      /** Name */
      name?: string | null;
      /** City */
      city?: string | null;
      /** Timezone */
      timeZone?: string | null;
      /** Openinghours */
      openingHours?: components['schemas']['OpeningHours'][] | null;
      /** Closeddates */
      closedDates?: string[] | null;
      /** Payperusehourlypricecents */
      payPerUseHourlyPriceCents?: number | null;
      /** Monopagepricecents */
      monoPagePriceCents?: number | null;
      /** Colorpagepricecents */
      colorPagePriceCents?: number | null;
      /** Pixkey */
      pixKey?: string | null;
      /** Receptionphone */
      receptionPhone?: string | null;
      /** Helpurl */
      helpUrl?: string | null;
      /** Privacyurl */
      privacyUrl?: string | null;
    };
    /**
     * OpeningHours
     * @description The hours of one weekday, where 0 is Monday.
     */
    OpeningHours: {
      /** Weekday */
      weekday: number;
      /** Opensat */
      opensAt: string;
      /** Closesat */
      closesAt: string;
    };
    /** OpeningHoursRead */
    OpeningHoursRead: {
      /** Weekday */
      weekday: number;
      /** Opensat */
      opensAt: string;
      /** Closesat */
      closesAt: string;
    };
    /** OrderCreate */
    OrderCreate: {
      /** Lines */
      lines: components['schemas']['OrderLineCreate'][];
      /**
       * Note
       * @default
       */
      note: string;
      /** Memberid */
      memberId?: string | null;
      /** Expectedtotalcents */
      expectedTotalCents?: number | null;
    };
    /** OrderLineCreate */
    OrderLineCreate: {
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      /** Qty */
      qty: number;
    };
    /**
     * OrderLineRead
     * @description `priceCents` is the unit price at the time of the order.
     */
    OrderLineRead: {
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      /** Name */
      name: string;
      icon: components['schemas']['ItemIcon'];
      /** Qty */
      qty: number;
      /** Pricecents */
      priceCents: number;
    };
    /** OrderRead */
    OrderRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Note */
      note: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Lines */
      lines: components['schemas']['OrderLineRead'][];
      state: components['schemas']['OrderState'];
      /** Totalcents */
      totalCents: number;
    };
    /**
     * OrderState
     * @enum {string}
     */
    OrderState: 'sent' | 'preparing' | 'delivered' | 'cancelled';
    /** OrderUpdate */
    OrderUpdate: {
      state: components['schemas']['OrderState'];
    };
    /**
     * OrderView
     * @enum {string}
     */
    OrderView: 'pending' | 'done_today';
    /**
     * OverviewRead
     * @description `uninvoiced` is what closing `closingMonth`, the month before this one, would issue.
     */
    OverviewRead: {
      /**
       * Now
       * Format: date-time
       */
      now: string;
      /** Consumptioncents */
      consumptionCents: number;
      overdue: components['schemas']['InvoiceTotalsRead'];
      /** Roomusepercent */
      roomUsePercent: number;
      /** Presentcount */
      presentCount: number;
      /** Flaggedsessioncount */
      flaggedSessionCount: number;
      /** Closingmonth */
      closingMonth: string;
      uninvoiced: components['schemas']['InvoiceTotalsRead'];
      counts: components['schemas']['OfficeCountsRead'];
      jobs: components['schemas']['JobStatusRead'];
    };
    /** OwnSlotRead */
    OwnSlotRead: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /**
       * Reservationid
       * Format: uuid
       */
      reservationId: string;
    };
    /** PackageCreate */
    PackageCreate: {
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Totalminutes */
      totalMinutes: number;
      /**
       * Validuntil
       * Format: date
       */
      validUntil: string;
      /**
       * Pricecents
       * @default 0
       */
      priceCents: number;
    };
    /**
     * PackageFilter
     * @description A usable package is active or low. An ended one is exhausted or expired.
     * @enum {string}
     */
    PackageFilter: 'usable' | 'low' | 'ended';
    /** PackageRead */
    PackageRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Totalminutes */
      totalMinutes: number;
      /** Usedminutes */
      usedMinutes: number;
      /** Remainingminutes */
      remainingMinutes: number;
      /** Pricecents */
      priceCents: number;
      /**
       * Validuntil
       * Format: date
       */
      validUntil: string;
      state: components['schemas']['PackageState'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * PackageState
     * @enum {string}
     */
    PackageState: 'active' | 'low' | 'exhausted' | 'expired';
    /** PackageUpdate */
    PackageUpdate: {
      /** Totalminutes */
      totalMinutes?: number | null;
      /** Validuntil */
      validUntil?: string | null;
      /** Pricecents */
      priceCents?: number | null;
    };
    /**
     * PackageUsageRead
     * @description Minutes drawn from a package. The reservation's fields are null for a check-in session.
     */
    PackageUsageRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Packageid
       * Format: uuid
       */
      packageId: string;
      kind: components['schemas']['UsageKind'];
      /**
       * Refid
       * Format: uuid
       */
      refId: string;
      /** Minutes */
      minutes: number;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Title */
      title: string | null;
      reservationState: components['schemas']['ReservationState'] | null;
      /** Roomname */
      roomName: string | null;
      roomType: components['schemas']['RoomType'] | null;
    };
    /** Page[AlertRead] */
    Page_AlertRead_: {
      /** Items */
      items: components['schemas']['AlertRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[AuditEntryRead] */
    Page_AuditEntryRead_: {
      /** Items */
      items: components['schemas']['AuditEntryRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[DirectoryCompanyRead] */
    Page_DirectoryCompanyRead_: {
      /** Items */
      items: components['schemas']['DirectoryCompanyRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[DirectoryMemberRead] */
    Page_DirectoryMemberRead_: {
      /** Items */
      items: components['schemas']['DirectoryMemberRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ItemRead] */
    Page_ItemRead_: {
      /** Items */
      items: components['schemas']['ItemRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[LogEntryRead] */
    Page_LogEntryRead_: {
      /** Items */
      items: components['schemas']['LogEntryRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberOrderRead] */
    Page_MemberOrderRead_: {
      /** Items */
      items: components['schemas']['MemberOrderRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberPackageRead] */
    Page_MemberPackageRead_: {
      /** Items */
      items: components['schemas']['MemberPackageRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberPrintJobRead] */
    Page_MemberPrintJobRead_: {
      /** Items */
      items: components['schemas']['MemberPrintJobRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberRead] */
    Page_MemberRead_: {
      /** Items */
      items: components['schemas']['MemberRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberSessionRead] */
    Page_MemberSessionRead_: {
      /** Items */
      items: components['schemas']['MemberSessionRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MessageRead] */
    Page_MessageRead_: {
      /** Items */
      items: components['schemas']['MessageRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NoticeRead] */
    Page_NoticeRead_: {
      /** Items */
      items: components['schemas']['NoticeRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PackageRead] */
    Page_PackageRead_: {
      /** Items */
      items: components['schemas']['PackageRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PackageUsageRead] */
    Page_PackageUsageRead_: {
      /** Items */
      items: components['schemas']['PackageUsageRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[RoomBlockRead] */
    Page_RoomBlockRead_: {
      /** Items */
      items: components['schemas']['RoomBlockRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[RoomRead] */
    Page_RoomRead_: {
      /** Items */
      items: components['schemas']['RoomRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ScheduleEntryRead] */
    Page_ScheduleEntryRead_: {
      /** Items */
      items: components['schemas']['ScheduleEntryRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Union[ReservationRead, TakenSlotRead]] */
    Page_Union_ReservationRead__TakenSlotRead__: {
      /** Items */
      items: (components['schemas']['ReservationRead'] | components['schemas']['TakenSlotRead'])[];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[VisitorRead] */
    Page_VisitorRead_: {
      /** Items */
      items: components['schemas']['VisitorRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[WaitlistEntryRead] */
    Page_WaitlistEntryRead_: {
      /** Items */
      items: components['schemas']['WaitlistEntryRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** PasswordChange */
    PasswordChange: {
      /** Currentpassword */
      currentPassword: string;
      /** Newpassword */
      newPassword: string;
    };
    /** PasswordResetConfirmation */
    PasswordResetConfirmation: {
      /** Token */
      token: string;
      /** Password */
      password: string;
    };
    /** PasswordResetRequest */
    PasswordResetRequest: {
      /** Email */
      email: string;
    };
    /**
     * PaymentCreate
     * @description `paidOn` defaults to today. A total other than `expectedTotalCents` answers 409.
     */
    PaymentCreate: {
      /** Paidon */
      paidOn?: string | null;
      /** Expectedtotalcents */
      expectedTotalCents?: number | null;
    };
    /**
     * Period
     * @enum {string}
     */
    Period: 'upcoming' | 'past';
    /** PrefsRead */
    PrefsRead: {
      /** Frontdesk */
      frontDesk: boolean;
      /** Notices */
      notices: boolean;
      /** Cancellationdeadline */
      cancellationDeadline: boolean;
      /** Reservationstart */
      reservationStart: boolean;
      /** Packagebalance */
      packageBalance: boolean;
    };
    /** PrefsUpdate */
    PrefsUpdate: {
      /** Frontdesk */
      frontDesk?: boolean | null;
      /** Notices */
      notices?: boolean | null;
      /** Cancellationdeadline */
      cancellationDeadline?: boolean | null;
      /** Reservationstart */
      reservationStart?: boolean | null;
      /** Packagebalance */
      packageBalance?: boolean | null;
    };
    /** PreviewRowRead */
    PreviewRowRead: {
      /** Line */
      line: number;
      /** Name */
      name: string;
      /** Email */
      email: string;
      /** Phone */
      phone: string;
      /** Company */
      company: string;
      /** Isnew */
      isNew: boolean;
    };
    /**
     * PrintJobCreate
     * @description `fileName` defaults to the name of the `file` part, in which a phone can lose accents.
     */
    PrintJobCreate: {
      /** File */
      file: string;
      /**
       * Filename
       * @default
       */
      fileName: string;
      /**
       * Copies
       * @default 1
       */
      copies: number;
      /**
       * Color
       * @default false
       */
      color: boolean;
      /**
       * Duplex
       * @default false
       */
      duplex: boolean;
      /**
       * Note
       * @default
       */
      note: string;
      /** Memberid */
      memberId?: string | null;
      /** Expectedpagepricecents */
      expectedPagePriceCents?: number | null;
    };
    /**
     * PrintJobRead
     * @description `pages` and `priceCents` are null until the pages are counted.
     *
     *     `filePath` is the file's download route, or null once the file is deleted.
     */
    PrintJobRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Note */
      note: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Filepath */
      filePath: string | null;
      /** Filename */
      fileName: string;
      fileType: components['schemas']['FileType'];
      /** Pages */
      pages: number | null;
      /** Copies */
      copies: number;
      /** Color */
      color: boolean;
      /** Duplex */
      duplex: boolean;
      /** Pagepricecents */
      pagePriceCents: number;
      /** Pricecents */
      priceCents: number | null;
      state: components['schemas']['PrintJobState'];
      /** Reason */
      reason: string | null;
    };
    /**
     * PrintJobState
     * @enum {string}
     */
    PrintJobState: 'sent' | 'printing' | 'ready' | 'collected' | 'rejected';
    /** PrintJobUpdate */
    PrintJobUpdate: {
      state?: components['schemas']['PrintJobState'] | null;
      /** Pages */
      pages?: number | null;
      /** Reason */
      reason?: string | null;
    };
    /**
     * PrintJobView
     * @enum {string}
     */
    PrintJobView: 'pending' | 'ready' | 'done_today';
    /** ProfileRead */
    ProfileRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Authid
       * Format: uuid
       */
      authId: string;
      /** Email */
      email: string;
      /** Name */
      name: string;
      /** Phone */
      phone: string;
      /** Taxid */
      taxId: string;
      /** Companyid */
      companyId: string | null;
      company: components['schemas']['CompanyRead'] | null;
      role: components['schemas']['Role'];
      /** Active */
      active: boolean;
      /** Isinvitationpending */
      isInvitationPending: boolean;
      language: components['schemas']['Language'];
      prefs: components['schemas']['PrefsRead'];
      /** Deletionrequested */
      deletionRequested: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Pushtokens */
      pushTokens: string[];
    };
    /** ProfileUpdate */
    ProfileUpdate: {
      /** Name */
      name?: string | null;
      /** Phone */
      phone?: string | null;
      language?: components['schemas']['Language'] | null;
      prefs?: components['schemas']['PrefsUpdate'] | null;
    };
    /**
     * PushPlatform
     * @enum {string}
     */
    PushPlatform: 'ios' | 'android';
    /** PushTokenCreate */
    PushTokenCreate: {
      /** Token */
      token: string;
      platform: components['schemas']['PushPlatform'];
    };
    /** QueueCountsRead */
    QueueCountsRead: {
      /** Openordercount */
      openOrderCount: number;
      /** Pendingprintjobcount */
      pendingPrintJobCount: number;
      /** Readyprintjobcount */
      readyPrintJobCount: number;
    };
    /**
     * QuoteRead
     * @description `packageRemainingMinutes` is the package's balance after the reservation.
     */
    QuoteRead: {
      /** Minutes */
      minutes: number;
      /** Pricecents */
      priceCents: number;
      /** Packageid */
      packageId: string | null;
      /** Packagetotalminutes */
      packageTotalMinutes: number | null;
      /** Packageremainingminutes */
      packageRemainingMinutes: number | null;
      /** Iscancellationfree */
      isCancellationFree: boolean;
      /** Islatechange */
      isLateChange: boolean;
    };
    /**
     * ReportRead
     * @description `revenue` ends with `month`. `occupancy` counts its days up to today.
     */
    ReportRead: {
      /** Month */
      month: string;
      /** Revenue */
      revenue: components['schemas']['MonthRevenueRead'][];
      occupancy: components['schemas']['OccupancyRead'];
      /** Companies */
      companies: components['schemas']['CompanyConsumptionRead'][];
    };
    /** ReservationCreate */
    ReservationCreate: {
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Memberid */
      memberId?: string | null;
      /**
       * Title
       * @default
       */
      title: string;
      /** Expectedpricecents */
      expectedPriceCents?: number | null;
    };
    /**
     * ReservationRead
     * @description `freeCancellationUntil` is null once the cost is due regardless of the time.
     */
    ReservationRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /** Roomname */
      roomName: string;
      roomType: components['schemas']['RoomType'];
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Seriesid */
      seriesId: string | null;
      /** Title */
      title: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      state: components['schemas']['ReservationState'];
      /** Packageid */
      packageId: string | null;
      /** Pricecents */
      priceCents: number;
      /** Iscostdue */
      isCostDue: boolean;
      /** Freecancellationuntil */
      freeCancellationUntil: string | null;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * ReservationState
     * @enum {string}
     */
    ReservationState: 'booked' | 'changed' | 'cancelled' | 'completed';
    /**
     * ReservationUpdate
     * @description With `expectNoLateChange`, a move whose cost would stay due answers 409.
     */
    ReservationUpdate: {
      /** Roomid */
      roomId?: string | null;
      /** Start */
      start?: string | null;
      /** End */
      end?: string | null;
      /** Title */
      title?: string | null;
      /** Expectedpricecents */
      expectedPriceCents?: number | null;
      /** Expectnolatechange */
      expectNoLateChange?: boolean | null;
    };
    /**
     * Role
     * @enum {string}
     */
    Role: 'member' | 'staff' | 'admin';
    /** RoomAvailabilityRead */
    RoomAvailabilityRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      type: components['schemas']['RoomType'];
      /** Capacity */
      capacity: number;
      /** Equipment */
      equipment: string[];
      /** Hourlyprice */
      hourlyPrice: number;
      /** Packageeligible */
      packageEligible: boolean;
      /** Active */
      active: boolean;
      /** Takenslots */
      takenSlots: components['schemas']['SlotTimes'][];
      /** Ownslots */
      ownSlots: components['schemas']['OwnSlotRead'][];
    };
    /** RoomBlockCreate */
    RoomBlockCreate: {
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /**
       * Reason
       * @default
       */
      reason: string;
    };
    /** RoomBlockRead */
    RoomBlockRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /** Roomname */
      roomName: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Reason */
      reason: string;
    };
    /** RoomCreate */
    RoomCreate: {
      /** Name */
      name: string;
      type: components['schemas']['RoomType'];
      /** Capacity */
      capacity: number;
      /** Equipment */
      equipment?: string[] | null;
      /** Hourlyprice */
      hourlyPrice: number;
      /**
       * Packageeligible
       * @default true
       */
      packageEligible: boolean;
      /**
       * Active
       * @default true
       */
      active: boolean;
    };
    /** RoomOccupancyRead */
    RoomOccupancyRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Bookedminutes */
      bookedMinutes: number;
      /** Percent */
      percent: number;
    };
    /** RoomRead */
    RoomRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      type: components['schemas']['RoomType'];
      /** Capacity */
      capacity: number;
      /** Equipment */
      equipment: string[];
      /** Hourlyprice */
      hourlyPrice: number;
      /** Packageeligible */
      packageEligible: boolean;
      /** Active */
      active: boolean;
    };
    /**
     * RoomType
     * @enum {string}
     */
    RoomType: 'executive' | 'meeting';
    /** RoomUpdate */
    RoomUpdate: {
      /** Name */
      name?: string | null;
      type?: components['schemas']['RoomType'] | null;
      /** Capacity */
      capacity?: number | null;
      /** Equipment */
      equipment?: string[] | null;
      /** Hourlyprice */
      hourlyPrice?: number | null;
      /** Packageeligible */
      packageEligible?: boolean | null;
      /** Active */
      active?: boolean | null;
    };
    /**
     * ScheduleEntryRead
     * @description A reservation as staff list it: who has which room, and when.
     */
    ScheduleEntryRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Membername */
      memberName: string;
      /** Roomname */
      roomName: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
    };
    /**
     * SeriesCancellationRead
     * @description The reservations of a cancellation, split by whether their cost stays due.
     */
    SeriesCancellationRead: {
      free: components['schemas']['CostTotalRead'];
      late: components['schemas']['CostTotalRead'];
    };
    /**
     * SeriesCreate
     * @description `expectedOccurrences` are the previewed occurrences that were not skipped.
     */
    SeriesCreate: {
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Memberid */
      memberId?: string | null;
      /** Weekcount */
      weekCount: number;
      /**
       * Title
       * @default
       */
      title: string;
      /** Expectedoccurrences */
      expectedOccurrences: components['schemas']['ExpectedOccurrence'][];
    };
    /** SeriesPreviewRead */
    SeriesPreviewRead: {
      /** Reservationcount */
      reservationCount: number;
      /** Packageminutes */
      packageMinutes: number;
      /** Pricecents */
      priceCents: number;
      /** Occurrences */
      occurrences: components['schemas']['OccurrenceRead'][];
    };
    /** SeriesRead */
    SeriesRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Reservations */
      reservations: components['schemas']['ReservationRead'][];
    };
    /** SessionCorrection */
    SessionCorrection: {
      /**
       * Outat
       * Format: date-time
       */
      outAt: string;
    };
    /** SessionCountsRead */
    SessionCountsRead: {
      /** Presentcount */
      presentCount: number;
      /** Unconfirmedcount */
      unconfirmedCount: number;
      /** Flaggedcount */
      flaggedCount: number;
    };
    /**
     * SessionRead
     * @description `priceCents` is the price of `payPerUseMinutes`. `minutes` is null until check-out.
     */
    SessionRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /**
       * Inat
       * Format: date-time
       */
      inAt: string;
      /** Outat */
      outAt: string | null;
      /**
       * Autocloseat
       * Format: date-time
       */
      autoCloseAt: string;
      /** Hourlypricecents */
      hourlyPriceCents: number;
      /** Minutes */
      minutes: number | null;
      /** Packageminutes */
      packageMinutes: number;
      /** Payperuseminutes */
      payPerUseMinutes: number;
      /** Pricecents */
      priceCents: number;
      /** Packageid */
      packageId: string | null;
      /** Isconfirmed */
      isConfirmed: boolean;
      /** Isautoclosed */
      isAutoClosed: boolean;
      /** Isflagged */
      isFlagged: boolean;
    };
    /**
     * SessionTarget
     * @description Staff pass `memberId` to act for a member.
     */
    SessionTarget: {
      /** Memberid */
      memberId?: string | null;
    };
    /**
     * SkipReason
     * @enum {string}
     */
    SkipReason: 'taken' | 'closed';
    /**
     * SlipRead
     * @description `amountCents` and `dueDate` come from the slip number, which may omit them.
     */
    SlipRead: {
      /** Filename */
      fileName: string;
      /** Amountcents */
      amountCents: number | null;
      /** Duedate */
      dueDate: string | null;
    };
    /**
     * SlipUpload
     * @description `confirmHigherAmount` accepts a slip that was reissued with interest.
     */
    SlipUpload: {
      /** File */
      file: string;
      /** Slipbarcode */
      slipBarcode: string;
      /**
       * Confirmhigheramount
       * @default false
       */
      confirmHigherAmount: boolean;
    };
    /** SlotRequest */
    SlotRequest: {
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Memberid */
      memberId?: string | null;
    };
    /**
     * SlotTimes
     * @description ISO 8601 timestamps. A day has hundreds of slots, and a model for each halves the rate.
     */
    SlotTimes: {
      /** Start */
      start: string;
      /** End */
      end: string;
    };
    /**
     * StatementRead
     * @description One month's charges, newest first.
     */
    StatementRead: {
      /** Month */
      month: string;
      /** Lines */
      lines: components['schemas']['ChargeRead'][];
      /** Categories */
      categories: components['schemas']['CategoryTotalRead'][];
      /** Totalcents */
      totalCents: number;
    };
    /** StatusRead */
    StatusRead: {
      /** Status */
      status: string;
    };
    /**
     * TakenSlotRead
     * @description All that a member sees of another member's reservation.
     */
    TakenSlotRead: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
    };
    /**
     * TodayVisitorPage
     * @description `pendingCount` is the number of today's visitors who have not arrived.
     */
    TodayVisitorPage: {
      /** Items */
      items: components['schemas']['VisitorRead'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Pendingcount */
      pendingCount: number;
    };
    /** TokenRefresh */
    TokenRefresh: {
      /** Refreshtoken */
      refreshToken: string;
    };
    /** UnreadCountsRead */
    UnreadCountsRead: {
      /** Alerts */
      alerts: number;
      /** Notices */
      notices: number;
    };
    /** UpdatedOfficeRead */
    UpdatedOfficeRead: {
      /** Name */
      name: string;
      /** City */
      city: string;
      /** Timezone */
      timeZone: string;
      /** Openinghours */
      openingHours: components['schemas']['OpeningHoursRead'][];
      /** Closeddates */
      closedDates: string[];
      /** Payperusehourlypricecents */
      payPerUseHourlyPriceCents: number;
      /** Monopagepricecents */
      monoPagePriceCents: number;
      /** Colorpagepricecents */
      colorPagePriceCents: number;
      /** Pixkey */
      pixKey: string;
      /** Receptionphone */
      receptionPhone: string;
      /** Helpurl */
      helpUrl: string;
      /** Privacyurl */
      privacyUrl: string;
      /**
       * Now
       * Format: date-time
       */
      now: string;
      /** Affectedreservations */
      affectedReservations: components['schemas']['ScheduleEntryRead'][];
    };
    /**
     * UsageKind
     * @enum {string}
     */
    UsageKind: 'reservation' | 'session';
    /** VisitorCreate */
    VisitorCreate: {
      /** Name */
      name: string;
      /**
       * Expectedat
       * Format: date-time
       */
      expectedAt: string;
      /**
       * Note
       * @default
       */
      note: string;
      /** Memberid */
      memberId?: string | null;
    };
    /**
     * VisitorRead
     * @description `arrivedAt` and `reply` come from the alert that the arrival sent.
     */
    VisitorRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Membername */
      memberName: string;
      /** Name */
      name: string;
      /** Note */
      note: string;
      /**
       * Expectedat
       * Format: date-time
       */
      expectedAt: string;
      /** Arrivedat */
      arrivedAt: string | null;
      reply: components['schemas']['VisitorReply'] | null;
    };
    /**
     * VisitorReply
     * @enum {string}
     */
    VisitorReply: 'onMyWay' | 'fiveMinutes' | 'notAvailable';
    /** VisitorReplyCreate */
    VisitorReplyCreate: {
      reply: components['schemas']['VisitorReply'];
    };
    /** VisitorUpdate */
    VisitorUpdate: {
      /** Name */
      name?: string | null;
      /** Expectedat */
      expectedAt?: string | null;
      /** Note */
      note?: string | null;
    };
    /** WaitingMailPage */
    WaitingMailPage: {
      /** Items */
      items: components['schemas']['LogEntryRead'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Totalcount */
      totalCount: number;
    };
    /** WaitlistEntryRead */
    WaitlistEntryRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /**
       * Roomid
       * Format: uuid
       */
      roomId: string;
      /** Roomname */
      roomName: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Isfree */
      isFree: boolean;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StatusRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_readiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StatusRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_job_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StatusRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_availability: {
    parameters: {
      query?: {
        date?: string | null;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AvailabilityRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_day_schedule: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        date?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ScheduleEntryRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_reservations: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
        period?: components['schemas']['Period'] | null;
        roomId?: string | null;
        date?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Union_ReservationRead__TakenSlotRead__'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_reservation: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReservationCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReservationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  quote_reservation: {
    parameters: {
      query: {
        roomId: string;
        start: string;
        end: string;
        memberId?: string | null;
        reservationId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuoteRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_reservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReservationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  cancel_reservation: {
    parameters: {
      query?: {
        expectNoCharge?: boolean;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReservationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_reservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReservationUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReservationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_visitors: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_VisitorRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_visitor: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VisitorCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitorRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_today_visitors: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TodayVisitorPage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_visitor: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitorRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_visitor: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitorRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_visitor: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VisitorUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitorRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  record_visitor_arrival: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitorRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_alerts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_AlertRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_alert: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AlertCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_today_entries: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_LogEntryRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_waiting_mail: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WaitingMailPage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_mail_with_photo: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['MailWithPhotoCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_all_alerts_read: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  withdraw_alert: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_alert_read: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  reply_to_alert: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VisitorReplyCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  collect_mail: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_alert_photo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_messages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
        q?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MessageRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_message: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MessageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_calendar_feed: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CalendarFeedRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_calendar_feed: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CalendarFeedRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  revoke_calendar_feed: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CalendarFeedRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_calendar_feed: {
    parameters: {
      query: {
        token: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/calendar': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/calendar': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/calendar': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_home: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HomeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_queue_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueueCountsRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_print_jobs: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
        view?: components['schemas']['PrintJobView'] | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberPrintJobRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_print_job: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['PrintJobCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrintJobRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_print_job: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PrintJobUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrintJobRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_print_job_file: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_orders: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
        view?: components['schemas']['OrderView'] | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberOrderRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_order: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OrderCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_order: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OrderUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_sessions: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberSessionRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_check_in_status: {
    parameters: {
      query?: {
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CheckInStatusRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_attendance: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        group?: components['schemas']['AttendanceGroup'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberSessionRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_session_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionCountsRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  check_in_member: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['SessionTarget'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  check_out_member: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['SessionTarget'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_session: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberSessionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  correct_session: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionCorrection'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  confirm_session: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  accept_session: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  quote_session_correction: {
    parameters: {
      query: {
        outAt: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CorrectionQuoteRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_invoices: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
        state?: components['schemas']['InvoiceState'] | null;
        month?: string | null;
        awaitingSlip?: boolean;
        includeLines?: boolean;
        q?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoicePage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_invoice: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvoiceCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  export_invoices: {
    parameters: {
      query: {
        month: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  preview_invoice: {
    parameters: {
      query: {
        month: string;
        memberId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoicePreviewRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  void_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvoiceUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  record_payment: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PaymentCreate'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  reverse_payment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_slip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  attach_slip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['SlipUpload'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_statement: {
    parameters: {
      query?: {
        month?: string | null;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StatementRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  export_statement: {
    parameters: {
      query?: {
        month?: string | null;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_charge: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChargeCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberChargeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  change_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChange'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  sign_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Credentials'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthTokensRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  refresh_tokens: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TokenRefresh'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthTokensRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  request_password_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  confirm_password_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetConfirmation'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_unread_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadCountsRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  preview_billing_run: {
    parameters: {
      query: {
        cursor?: string | null;
        limit?: number;
        month: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BillingPreviewRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_billing_run: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BillingRunCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BillingRunRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_members: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        q?: string;
        role?: components['schemas']['Role'] | null;
        active?: boolean | null;
        companyId?: string | null;
        isInvitationPending?: boolean | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DirectoryMemberRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  invite_member: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MemberCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  import_members: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_import_members'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberImportRead'];
        };
      };
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberImportRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_member: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DirectoryMemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_member: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_member: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MemberUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  resend_invitation: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_companies: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        q?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DirectoryCompanyRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_company: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CompanyCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DirectoryCompanyRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_company: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DirectoryCompanyRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_company: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DirectoryCompanyRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_company: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CompanyUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DirectoryCompanyRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProfileRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProfileRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_notices: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NoticeRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_notice: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoticeCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_all_notices_read: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_notice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  withdraw_notice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_notice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoticeUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_notice_read: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  register_push_token: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushTokenCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_office: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OfficeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_office: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OfficeUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UpdatedOfficeRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_affected_reservations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ScheduleEntryRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_items: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        includeInactive?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ItemRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_item: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ItemCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ItemRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ItemRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletedItemRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ItemUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ItemRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_packages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PackageRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_package: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PackageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PackageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_office_packages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        filter?: components['schemas']['PackageFilter'];
        q?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberPackageRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_package_usages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
        packageId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PackageUsageRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_package: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberPackageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_package: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PackageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_package: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PackageUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PackageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  export_own_data: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  request_deletion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  withdraw_deletion_request: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_deletion_requests: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_deletion_status: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionStatusRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_overview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OverviewRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_report: {
    parameters: {
      query?: {
        month?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_audit_entries: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_AuditEntryRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_room_blocks: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_RoomBlockRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_room_block: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoomBlockCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoomBlockRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_room_block: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoomBlockRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  preview_series: {
    parameters: {
      query: {
        roomId: string;
        start: string;
        end: string;
        memberId?: string | null;
        weekCount: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeriesPreviewRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_series: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SeriesCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeriesRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  preview_series_cancellation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeriesCancellationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  cancel_following_reservations: {
    parameters: {
      query?: {
        expectedLateCount?: number | null;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeriesCancellationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_waitlist_entries: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        memberId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_WaitlistEntryRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_waitlist_entry: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SlotRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WaitlistEntryRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_waitlist_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WaitlistEntryRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_rooms: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        includeArchived?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_RoomRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_room: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoomCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoomRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_room: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoomRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_room: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletedRoomRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_room: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoomUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoomRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_room_reservations: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ScheduleEntryRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
      /** @description Server Error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
}
