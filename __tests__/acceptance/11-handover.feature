Feature: Handover

  Scenario: An admin hands over the books to a member
    Given a building with an admin and a member
    When the admin hands over to the member
    Then the member has the admin role
    And the old admin has the resident role
    And the audit PDF is produced
